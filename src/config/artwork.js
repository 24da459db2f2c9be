// The colours of drawn objects, which keep their own look beside the theme's.

/** White text has a contrast of at least 4.5:1 on both ends of each gradient. */
export const cardGradients = {
  personalised: ['#023C69', '#0A6CB2'],
  flex: ['#06484C', '#0B7A6B'],
  bank: ['#1B2438', '#47546E'],
};

export const invalidTicketColour = '#47546E';

export const brandColours = { visa: '#1A1F71', amex: '#0A6CB2', mastercardLeft: '#EB001B', mastercardRight: '#F79E1B' };

export const dayScenePalette = {
  coolSky: '#D5EDFF',
  warmSky: '#FFEBCF',
  cloud: '#FFFFFF',
  sun: '#FFB84D',
  skyline: '#A9D5F7',
  stone: '#F0CF9A',
  stoneShade: '#C9964F',
  sea: '#7CC4F2',
  road: '#5B6B86',
  vehicle: '#023C69',
  stripe: '#0C8CE5',
  glass: '#BFE4FF',
  white: '#FFFFFF',
  tyre: '#172B4D',
};

export const nightScenePalette = {
  ...dayScenePalette,
  coolSky: '#0D2744',
  warmSky: '#33264A',
  cloud: '#24466B',
  skyline: '#17406B',
  stone: '#6B5670',
  stoneShade: '#FFC46B',
  sea: '#1B4F80',
  road: '#3A4558',
  vehicle: '#0A72BB',
  stripe: '#46B7FF',
  white: '#E8EEF5',
  tyre: '#10151F',
};
