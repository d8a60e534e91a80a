/** The staff who can sign in to the emulators. */
import type { Role } from '../../src/domain/permissions';

const login = (displayName: string, role: Role, ...branchIds: string[]) => {
  const id = displayName.replace(/ .*/, '').toLowerCase();
  const email = `${id}@school.example`;
  return { id, displayName, role, branchIds, email, password: 'bugun-demo' };
};

export const LOGINS = {
  mentor: login('Dilnoza Karimova', 'mentor', 'chilonzor'),
  secondMentor: login('Timur Ahmedov', 'mentor', 'chilonzor'),
  manager: login('Nodira Usmonova', 'branch_manager', 'chilonzor'),
  secondManager: login('Sanjar Mirzayev', 'branch_manager', 'chilonzor'),
  areaManager: login(
    'Irina Sokolova',
    'branch_manager',
    'chilonzor',
    'yunusobod',
  ),
  newBranchManager: login('Rustam Valiyev', 'branch_manager', 'sergeli'),
  moderator: login('Anvar Sodiqov', 'moderator', 'chilonzor', 'yunusobod'),
  support: login('Zarina Olimova', 'support', 'chilonzor', 'yunusobod'),
  finance: login('Farrux Hakimov', 'finance', 'chilonzor', 'yunusobod'),
};

export type TestLogin = ReturnType<typeof login>;
