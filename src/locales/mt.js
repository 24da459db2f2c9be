import account from './mt/account.json';
import alerts from './mt/alerts.json';
import bookings from './mt/bookings.json';
import cards from './mt/cards.json';
import common from './mt/common.json';
import errors from './mt/errors.json';
import favourites from './mt/favourites.json';
import map from './mt/map.json';
import planner from './mt/planner.json';
import route from './mt/route.json';
import stop from './mt/stop.json';

export const mt = { account, alerts, bookings, cards, common, errors, favourites, map, planner, route, stop };
