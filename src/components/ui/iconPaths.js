// SVG path data on a 24 × 24 grid, drawn with a 2-point round stroke.
const drawCircle = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const drawBox = (x, y, width, height, radius) =>
  `M${x + radius} ${y}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}v${height - 2 * radius}` +
  `q0 ${radius} ${-radius} ${radius}h${2 * radius - width}q${-radius} 0 ${-radius} ${-radius}` +
  `v${2 * radius - height}q0 ${-radius} ${radius} ${-radius}z`;

const RING = drawCircle(12, 12, 9);
const BELL = 'M4.5 17h15l-1.5-3v-4a6 6 0 0 0-12 0v4zM10 20.5h4';
const EYE = `M2.5 12Q6 5.5 12 5.5T21.5 12Q18 18.5 12 18.5T2.5 12z${drawCircle(12, 12, 2.5)}`;
const SLASH = 'M4 4l16 16';

export const iconPaths = {
  alert: 'M10.4 4.5q1.6-2.2 3.2 0l7.6 13q1 2.5-1.6 2.5H4.4q-2.6 0-1.6-2.5zM12 9.5v3.5M12 16.5v.01',
  arrowLeft: 'M20 12H5M11 6l-6 6 6 6',
  arrowRight: 'M4 12h15M13 6l6 6-6 6',
  beach: 'M3.5 11a8.5 8 0 0 1 17 0zM12 11v8M4 20.5q8-3 16 0',
  bell: BELL,
  bellOff: BELL + SLASH,
  bus: `${drawBox(4.5, 3, 15, 15, 3)}M4.5 11h15M8 14.5v.01M16 14.5v.01M7.5 18v2.5M16.5 18v2.5M10 6h4`,
  calendar: `${drawBox(3.5, 5, 17, 15.5, 3)}M3.5 10h17M8 3v4M16 3v4`,
  card: `${drawBox(2.5, 5, 19, 14, 3)}M2.5 10h19M6.5 15h4`,
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronDown: 'M6.5 9.5L12 15l5.5-5.5',
  chevronLeft: 'M14.5 5.5L8 12l6.5 6.5',
  chevronRight: 'M9.5 6.5L15 12l-5.5 5.5',
  chevronUp: 'M6.5 14.5L12 9l5.5 5.5',
  clock: `${RING}M12 7.5V12l3 2`,
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  external: 'M10 5H7q-3 0-3 3v9q0 3 3 3h9q3 0 3-3v-3M14 4h6v6M20 4l-8 8',
  eye: EYE,
  eyeOff: EYE + SLASH,
  ferry: 'M6 17l-2-5 8-2.5 8 2.5-2 5M7 11V6h10v5M12 3v3M3 20q2.25 1.5 4.5 0t4.5 0 4.5 0 4.5 0',
  flag: 'M5.5 21V4h13l-3 4.5 3 4.5h-13',
  globe: `${RING}M3 12h18M12 3q-7 9 0 18q7-9 0-18`,
  heart: 'M12 20C6 16 3 12.5 3 9a4.7 4.7 0 0 1 9-1.7A4.7 4.7 0 0 1 21 9c0 3.5-3 7-9 11z',
  history: 'M4 13a8.2 8.2 0 1 0 1.5-6M4.5 3.5v4h4M12 8v4.5l3 1.5',
  hospital: 'M6 4h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2ZM12 8v8M8 12h8',
  hotel: 'M3 5v14M3 16h18M21 19v-7q0-3-3-3h-7v7M7 12v.01',
  info: `${RING}M12 11.5V16M12 8v.01`,
  landmark: 'M4 9l8-5 8 5ZM6.5 12.5v4M12 12.5v4M17.5 12.5v4M4 20h16',
  list: 'M9 6.5h11M9 12h11M9 17.5h11M4.5 6.5v.01M4.5 12v.01M4.5 17.5v.01',
  locate: `${drawCircle(12, 12, 7)}${drawCircle(12, 12, 2)}M12 2.5V5M12 19v2.5M2.5 12H5M19 12h2.5`,
  lock: `${drawBox(5, 10.5, 14, 10, 3)}M8 10.5V7.5a4 4 0 0 1 8 0v3`,
  luggage: `${drawBox(5.5, 7, 13, 12, 3)}M9.5 7V3.5h5V7M9 19v2M15 19v2M10 11v4M14 11v4`,
  mail: `${drawBox(3, 5, 18, 14, 3)}M4 7.5l8 5.5 8-5.5`,
  map: 'M3.5 6.5L9 4l6 2.5L20.5 4v13.5L15 20l-6-2.5L3.5 20zM9 4v13.5M15 6.5V20',
  message: 'M7 4h10q4 0 4 4v5q0 4-4 4h-6l-4.5 3.5V17Q3 17 3 13V8q0-4 4-4z',
  minus: 'M6 12h12',
  moon: 'M10 3.5A8.7 8.7 0 1 0 20.5 14 7.6 7.6 0 0 1 10 3.5z',
  navigate: 'M20 4L4 10.5l7 2.5 2.5 7z',
  offline: `M8 6a6 6 0 0 1 9.5 4 4.2 4.2 0 0 1 3.3 6.3M16 18H7a4.5 4.5 0 0 1-1-8.8${SLASH}`,
  pencil: 'M4 20l1-4.5L16 4.5q1.5-1 2.5 0l1 1q1 1 0 2.5L8.5 19zM14 6.5l3.5 3.5',
  people: `${drawCircle(9, 8, 3.5)}M2.5 20q.5-5 6.5-5t6.5 5M16 4.8a3.5 3.5 0 0 1 0 6.4M18.5 15.5q2.7 1.2 3 4.5`,
  pin: `M12 21c-4.5-4-7-7.5-7-11a7 7 0 0 1 14 0c0 3.5-2.5 7-7 11z${drawCircle(12, 10, 2.3)}`,
  plane: 'M12 2.5q1.5 0 1.5 3v4L21 14v2l-7.5-2v4l2.5 2v1l-4-1-4 1v-1l2.5-2v-4L3 16v-2l7.5-4.5v-4q0-3 1.5-3z',
  plus: 'M12 6v12M6 12h12',
  refresh: 'M20 13a8.2 8.2 0 1 1-1.5-6M19.5 3.5v4h-4',
  route: `${drawCircle(6, 18.5, 2.5)}${drawCircle(18, 5.5, 2.5)}M8.5 18.5H16a3.25 3.25 0 0 0 0-6.5H8a3.25 3.25 0 0 1 0-6.5h7.5`,
  school: 'M2 9.5l10-5 10 5-10 5ZM6 12v4.5c3.5 3 8.5 3 12 0V12M22 9.5V15',
  search: `${drawCircle(10.5, 10.5, 6.5)}M15.5 15.5L20 20`,
  seat: 'M7 3.5l1.5 9q.3 1.5 2 1.5H16q3 0 3 3.5H9.5q-3.5 0-4-3L4 6M12 17.5V21M8 21h8',
  settings: `M4 7.5h8M17 7.5h3M4 16.5h3M12 16.5h8${drawCircle(14.5, 7.5, 2.5)}${drawCircle(9.5, 16.5, 2.5)}`,
  share: 'M12 14.5V3.5M8 7l4-3.5L16 7M5 12v5.5q0 3 3 3h8q3 0 3-3V12',
  shop: 'M5.5 8h13l1 12h-15ZM9 11V7a3 3 0 0 1 6 0v4',
  signOut: 'M10 4H7Q4 4 4 7v10q0 3 3 3h3M10 12h10M16 8l4 4-4 4',
  street: 'M8 4 4 20M16 4l4 16M12 5v2M12 11v2M12 17v3',
  swap: 'M8 19V5M4.5 8.5L8 5l3.5 3.5M16 5v14M12.5 15.5L16 19l3.5-3.5',
  tag: 'M4 4h7.5l8.5 8.5q1 1.2 0 2.4L14.9 20q-1.2 1-2.4 0L4 11.5zM8.5 8.5v.01',
  ticket: 'M5 5.5h14q2 0 2 2v2a2.5 2.5 0 0 0 0 5v2q0 2-2 2H5q-2 0-2-2v-2a2.5 2.5 0 0 0 0-5v-2q0-2 2-2zM14 9v1M14 14v1',
  town: 'M3 20h18M5 20V4h9v16M14 10h5v10M8.5 8h2M8.5 12h2M8.5 16h2',
  trash: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l.7 11q.2 2.5 2.5 2.5h4.6q2.3 0 2.5-2.5l.7-11',
  user: `${drawCircle(12, 8, 4)}M4.5 20.5q.5-5 7.5-5t7.5 5`,
  walk: `${drawCircle(13.5, 4, 1.2)}M12.5 8.5L11 14l3.5 2.5L15 21M11 14l-1 3.5L7.5 21M7 12.5l1.5-3 4-1 2 3 3 1`,
  wheelchair: `${drawCircle(10.5, 4, 1.2)}M10.5 8v6h5.5l2.5 6 2-.7M10.5 10.5H15M7 11.3a5.2 5.2 0 1 0 7 6.5`,
};
