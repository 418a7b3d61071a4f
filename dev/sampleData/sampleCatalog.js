export const SAMPLE_CATALOG = {
  categories: [{ name: 'Battle royale', icon: 'parachute' }],
  modes: [{ name: 'League night', usesLaps: false }],
  roles: [
    { name: 'Marshal', scope: 'event' },
    { name: 'Strategist', scope: 'team' },
  ],
  customFields: [
    { label: 'Track', type: 'text', categoryId: 'racing' },
    { label: 'Entry fee', type: 'number', categoryId: null },
    { label: 'Streamed', type: 'bool', categoryId: null },
  ],
};
