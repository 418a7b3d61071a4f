// Every participant and team here is invented.

export const GAMER_TAGS_BY_NAME = {
  'Mika Tanaka': 'ApexMika',
  'Kofi Mensah': 'KoFast',
  'Lena Vogel': 'LateBraker',
  'Sam Ortiz': 'Slipstream',
  'Noor Aziz': 'Noorth',
  'Zoë Laurent': 'Zoomie',
  'Omar Haddad': 'Overcut',
  'Tess Byrne': 'Byrnout',
  'Łukasz Wrona': 'Crow',
  'Dev Rao': 'DevMode',
  'Yara Nasser': 'Yarrow',
  'Finn Olsen': 'Finnish',
  'Bea Santos': 'Beacon',
  'Ines Duarte': 'Voltage',
  'Jun Park': 'ParcFerme',
  'Theo Marsh': 'Marshmallow',
  'Amara Obi': 'Amplify',
  'Hugo Lindqvist': 'NightShift',
  'Priya Nair': 'Prism',
  'Caleb Frost': 'Permafrost',
  'Sofia Ricci': 'Ricochet',
  'Wen Zhao': 'Wendigo',
  'Ivo Petrov': 'Pivot',
  'Ravi Costa': 'RaceControl',
  'Maya Brooks': 'HotMic',
  'Jonas Weber': '',
};

/** `roles` maps a member to a team role. Any other member has the Member role. */
export const SAMPLE_TEAMS = [
  {
    name: 'Apex Drifters',
    tag: 'APX',
    members: ['Mika Tanaka', 'Kofi Mensah', 'Lena Vogel', 'Sam Ortiz', 'Noor Aziz'],
    roles: { 'Mika Tanaka': 'Captain', 'Lena Vogel': 'Strategist', 'Noor Aziz': 'Substitute' },
  },
  {
    name: 'Nova Racing',
    tag: 'NVA',
    members: ['Zoë Laurent', 'Omar Haddad', 'Tess Byrne', 'Łukasz Wrona'],
    roles: { 'Zoë Laurent': 'Captain', 'Łukasz Wrona': 'Substitute' },
  },
  {
    name: 'Red Raiders',
    tag: 'RDR',
    members: ['Dev Rao', 'Yara Nasser', 'Finn Olsen', 'Bea Santos'],
    roles: { 'Dev Rao': 'Captain' },
  },
  {
    name: 'Volt Collective',
    tag: 'VLT',
    members: ['Ines Duarte', 'Jun Park', 'Theo Marsh', 'Amara Obi'],
    roles: { 'Ines Duarte': 'Captain', 'Amara Obi': 'Strategist' },
  },
  {
    name: 'Night Owls',
    tag: 'OWL',
    members: ['Hugo Lindqvist', 'Priya Nair', 'Caleb Frost'],
    roles: { 'Hugo Lindqvist': 'Captain' },
  },
  {
    name: 'Pixel Pirates',
    tag: 'PXL',
    members: ['Sofia Ricci', 'Wen Zhao', 'Ivo Petrov'],
    roles: { 'Sofia Ricci': 'Captain' },
  },
];
