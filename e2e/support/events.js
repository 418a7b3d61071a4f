import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { dismissToast, getButton, getField, openTab, tapButton, tapDialogButton } from './app';

async function pickDateOrTime(page, label, value) {
  await tapButton(page, new RegExp(`^${label}: `));
  await page.getByLabel(`Pick a ${label.toLowerCase()}`).fill(value);
  await tapButton(page, 'Done');
}

async function fillCustomValues(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (typeof value === 'boolean') {
      await tapButton(page.getByRole('group', { name: label }), value ? 'Yes' : 'No');
    } else {
      await getField(page, label).fill(String(value));
    }
  }
}

function selectOption(page, name, label) {
  return page.getByRole('combobox', { name }).selectOption({ label });
}

// In form order, because the category and the mode preselect the fields after them.
const FIELD_SETTERS = {
  name: (page, text) => getField(page, 'Name').fill(text),
  category: (page, label) => selectOption(page, 'Category', label),
  mode: (page, label) => selectOption(page, 'Mode', label),
  rounds: (page, count) => getField(page, 'Rounds').fill(String(count)),
  laps: (page, count) => getField(page, 'Laps per round').fill(String(count)),
  rankBy: tapButton,
  date: (page, text) => pickDateOrTime(page, 'Date', text),
  time: (page, text) => pickDateOrTime(page, 'Time', text),
  whoCompetes: tapButton,
  maxParticipants: (page, count) => getField(page, /^Maximum participants/).fill(String(count)),
  visibility: tapButton,
  customValues: fillCustomValues,
  notes: (page, text) => getField(page, /^Notes/).fill(text),
};

/**
 * Fills Event Editor. The keys of `fields` are those of FIELD_SETTERS. A choice is given by its
 * visible label, `date` as YYYY-MM-DD, `time` as HH:mm, and `customValues` keyed by field label.
 */
export async function fillEventForm(page, fields) {
  expect(Object.keys(FIELD_SETTERS)).toEqual(expect.arrayContaining(Object.keys(fields)));
  await dismissToast(page);
  for (const [key, setField] of Object.entries(FIELD_SETTERS)) {
    if (key in fields) {
      await setField(page, fields[key]);
    }
  }
}

/** Fills and saves Event Editor, and ends on Event Detail. */
export async function saveEventForm(page, fields) {
  await fillEventForm(page, fields);
  await tapButton(page, 'Save event');
  await expect(getButton(page, 'Edit event')).toBeVisible();
}

/** Creates an event from Home or Events, and ends on its Event Detail. */
export async function createEvent(page, fields) {
  await dismissToast(page);
  await tapButton(page, 'New event');
  await saveEventForm(page, fields);
}

export function getEventCard(page, name) {
  return getButton(page, new RegExp(`^${escapeRegExp(name)}, `));
}

/** Opens Event Detail from any tab, whichever segment lists the event. */
export async function openEvent(page, name) {
  await dismissToast(page);
  await openTab(page, 'Events');
  await tapButton(page, 'Upcoming');
  const firstCard = page.getByTestId('upcoming-events').getByRole('button').first();
  await expect(firstCard).toBeVisible();
  if (!(await getEventCard(page, name).isVisible())) {
    await tapButton(page, 'Past');
  }
  await getEventCard(page, name).tap();
  await expect(getButton(page, 'Edit event')).toBeVisible();
}

/** Starts the event from Event Detail, accepting any host warning, and ends on Live Control. */
export async function startEvent(page) {
  await tapButton(page, 'Start event');
  const hostWarning = page.getByRole('alertdialog');
  const startToast = page.getByRole('status').filter({ hasText: 'Event started' });
  await expect(hostWarning.or(startToast).first()).toBeVisible();
  if (await hostWarning.isVisible()) {
    await tapDialogButton(page, 'Start anyway');
  }
  await expect(getButton(page, 'Event options')).toBeHidden();
}

/** Opens Live Control for the only live event, from Home, Events or its Event Detail. */
export async function resumeEvent(page) {
  await tapButton(page, /^Resume/);
}

/** Opens the Results screen of a finished event from any tab. */
export async function openResults(page, name) {
  await openEvent(page, name);
  await tapButton(page, 'View results');
}
