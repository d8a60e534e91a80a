import { alertChecks } from './alerts';
import { feedbackChecks } from './feedback';
import { matrixChecks } from './matrix';
import { readChecks } from './reads';
import { attendanceChecks, registerChecks } from './registers';

export const CHECKS = [
  ...matrixChecks,
  ...readChecks,
  ...registerChecks,
  ...attendanceChecks,
  ...feedbackChecks,
  ...alertChecks,
];
