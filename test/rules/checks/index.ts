import { alertChecks } from './alerts';
import { feedbackChecks } from './feedback';
import { attendanceChecks, registerChecks } from './registers';

export const CHECKS = [
  ...registerChecks,
  ...attendanceChecks,
  ...feedbackChecks,
  ...alertChecks,
];
