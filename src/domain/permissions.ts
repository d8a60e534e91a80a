export const ROLES = [
  'mentor',
  'branch_manager',
  'moderator',
  'support',
  'finance',
] as const;
export type Role = (typeof ROLES)[number];

export const PERMISSIONS = [
  'session.read',
  'attendance.mark',
  'feedback.write',
  'group.read',
  'lesson.read',
  'branch.oversee',
  'room.change',
  'booking.read',
  'booking.verify',
  'moderation.read',
  'moderation.decide',
  'ticket.read',
  'ticket.reply',
  'ticket.close',
  'payment.read',
  'payment.decide',
  'balance.read',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ROLE_DEFAULTS: Record<Role, readonly Permission[]> = {
  mentor: [
    'session.read',
    'attendance.mark',
    'feedback.write',
    'group.read',
    'lesson.read',
  ],
  branch_manager: [
    'session.read',
    'group.read',
    'branch.oversee',
    'attendance.mark',
    'room.change',
    'booking.read',
    'booking.verify',
    'ticket.read',
  ],
  moderator: ['moderation.read', 'moderation.decide'],
  support: ['ticket.read', 'ticket.reply', 'ticket.close'],
  finance: ['payment.read', 'payment.decide', 'balance.read'],
};

/** A permission to act on a queue includes reading it. */
const INCLUDED_IN: Partial<Record<Permission, readonly Permission[]>> = {
  'session.read': ['attendance.mark', 'room.change'],
  'booking.read': ['booking.verify'],
  'moderation.read': ['moderation.decide'],
  'ticket.read': ['ticket.reply', 'ticket.close'],
  'payment.read': ['payment.decide'],
};

export const holds = (
  granted: readonly string[],
  needed: Permission,
): boolean =>
  [needed, ...(INCLUDED_IN[needed] ?? [])].some(name => granted.includes(name));
