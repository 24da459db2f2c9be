import account from './en/account.json';
import alerts from './en/alerts.json';
import bookings from './en/bookings.json';
import cards from './en/cards.json';
import common from './en/common.json';
import errors from './en/errors.json';
import favourites from './en/favourites.json';
import map from './en/map.json';
import planner from './en/planner.json';
import route from './en/route.json';
import stop from './en/stop.json';

export const en = { account, alerts, bookings, cards, common, errors, favourites, map, planner, route, stop };
