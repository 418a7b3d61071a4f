import { dismissToast, expectToast, getField, tapButton } from './app';

/** Picks or creates each name in the open Team Editor. */
export async function addTeamMembers(page, names) {
  await tapButton(page, 'Add members');
  const nameField = getField(page, 'Search or type a new name');
  for (const name of names) {
    await nameField.fill(name);
    await nameField.press('Enter');
  }
  await tapButton(page, 'Done');
}

/** Creates a team from the Teams tab, and returns to that tab. */
export async function createTeam(page, name, memberNames) {
  await dismissToast(page);
  await tapButton(page, 'New team');
  await getField(page, 'Name').fill(name);
  await addTeamMembers(page, memberNames);
  await tapButton(page, 'Save team');
  await expectToast(page, `${name} saved`);
}

export function getTeamCards(page) {
  return page.getByRole('button', { name: /, \d+ members?/ });
}

export async function openTeam(page, name) {
  await getTeamCards(page).filter({ hasText: name }).tap();
}
