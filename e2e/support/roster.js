import { dismissToast, expectToast, getField, openTab, tapButton } from './app';

/** Types each name into the open "Add people" screen, and waits until the last one is saved. */
export async function enterNames(page, names) {
  const nameField = getField(page, 'Name');
  for (const name of names) {
    await nameField.fill(name);
    await nameField.press('Enter');
  }
  await expectToast(page, `${names.at(-1)} added`);
}

/** Adds players from a screen that has an "Add people" button, and returns to that screen. */
export async function addPlayers(page, names) {
  await tapButton(page, 'Add people');
  await enterNames(page, names);
  await tapButton(page, 'Done');
}

export async function openMemberSheet(page, name) {
  await dismissToast(page);
  await tapButton(page, `Options for ${name}`);
}

/** Opens the Participants screen from any tab. */
export async function openParticipants(page) {
  await openTab(page, 'Teams');
  await tapButton(page, 'Participants');
}
