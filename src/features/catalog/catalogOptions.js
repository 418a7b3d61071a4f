const BUILT_IN_ROLE_ICONS = {
  player: 'controller',
  host: 'bullhorn-outline',
  caster: 'microphone-outline',
  organizer: 'clipboard-check-outline',
  captain: 'star-circle-outline',
  member: 'account-outline',
  substitute: 'swap-horizontal',
};

/** The icons that a custom category can take, in full rows of an OptionGrid. */
export const CATEGORY_ICON_OPTIONS = [
  { value: 'controller', label: 'Controller' },
  { value: 'go-kart', label: 'Kart' },
  { value: 'steering', label: 'Steering wheel' },
  { value: 'motorbike', label: 'Motorbike' },
  { value: 'quadcopter', label: 'Drone' },
  { value: 'rocket-launch', label: 'Rocket' },
  { value: 'parachute', label: 'Parachute' },
  { value: 'shield-sword', label: 'Shield' },
  { value: 'run-fast', label: 'Runner' },
  { value: 'cards-playing', label: 'Cards' },
  { value: 'dice-multiple', label: 'Dice' },
  { value: 'puzzle', label: 'Puzzle' },
  { value: 'music', label: 'Music' },
  { value: 'basketball', label: 'Basketball' },
  { value: 'space-invaders', label: 'Arcade' },
  { value: 'virtual-reality', label: 'Virtual reality' },
  { value: 'robot', label: 'Robot' },
  { value: 'trophy', label: 'Trophy' },
];

export const USES_LAPS_OPTIONS = [
  {
    value: true,
    label: 'Uses laps',
    icon: 'timer-outline',
    description: 'Lap times rank the field',
  },
  {
    value: false,
    label: 'No laps',
    icon: 'scoreboard-outline',
    description: 'Scores or your own order rank the field',
  },
];

export const ROLE_SCOPE_OPTIONS = [
  {
    value: 'event',
    label: 'Event role',
    icon: 'badge-account-outline',
    description: 'Given on a roster, like Host or Caster',
  },
  {
    value: 'team',
    label: 'Team role',
    icon: 'account-group-outline',
    description: 'Given within a team, like Captain',
  },
];

export const FIELD_TYPE_OPTIONS = [
  { value: 'text', label: 'Text', icon: 'format-text' },
  { value: 'number', label: 'Number', icon: 'pound' },
  { value: 'bool', label: 'Yes/no', icon: 'toggle-switch-outline' },
];

export function findOption(options, value) {
  return options.find(option => option.value === value);
}

export function getRoleIcon(role) {
  return role.builtIn
    ? BUILT_IN_ROLE_ICONS[role.id]
    : findOption(ROLE_SCOPE_OPTIONS, role.scope).icon;
}
