import { alertChecks } from './alerts';
import { attendanceChecks } from './attendance';
import { feedbackChecks } from './feedback';
import { matrixChecks } from './matrix';
import { readChecks } from './reads';
import { registerChecks } from './registers';

export const CHECKS = [
  ...matrixChecks,
  ...readChecks,
  ...registerChecks,
  ...attendanceChecks,
  ...feedbackChecks,
  ...alertChecks,
];
