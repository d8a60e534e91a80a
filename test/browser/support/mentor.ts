import { waitUntilCached } from './driver';
import { expect } from './fixtures';
import { createRunningClass } from './school';

/** Creates a class, signs its mentor in, waits for the prefetch and turns airplane mode on. */
export const openOfflineMentor = async (openAppAs, studentCount = 3) => {
  const school = await createRunningClass(studentCount);
  const phone = await openAppAs(school.mentor);
  await waitUntilCached(phone, 'rosters', school.session.id);
  await phone.setAirplaneMode(true);
  return { ...school, phone };
};

/** From the Board, saves the running session's register with Student 002 absent. */
export const saveRegister = async phone => {
  await phone.tapButton('Take attendance');
  await phone.selectRadio('Absent · Student 002');
  await phone.tapButton('Rest present');
  await phone.tapButton('Save');
  await expect(phone.getButton('Write feedback')).toBeVisible();
};
