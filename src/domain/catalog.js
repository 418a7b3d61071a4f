// The catalog is the set of categories, modes, roles and custom fields.
// The first migration inserts the built-in items; these are the ids that rules depend on.
export const RACING_CATEGORY_ID = 'racing';

export const QUALIFYING_MODE_ID = 'qualifying';
export const RACE_MODE_ID = 'race';
export const CUSTOM_MODE_ID = 'custom';

export const PLAYER_ROLE_ID = 'player';
export const HOST_ROLE_ID = 'host';
export const CASTER_ROLE_ID = 'caster';
export const ORGANIZER_ROLE_ID = 'organizer';

export const CAPTAIN_ROLE_ID = 'captain';
export const MEMBER_ROLE_ID = 'member';
