import { writeOperatorData } from '../../functions/src/bookings/operatorData.js';
import { readRegion } from '../../functions/src/transit/readRegion.js';
import { getAdminClients } from '../adminClients.js';
import { expireFunctionCaches } from '../functions/cacheExpiry.js';
import { TEST_BANK_CARDS } from '../payments/testBankCards.js';
import { issueTravelCard } from '../testWallet.js';
import { generateOperatorData } from './generateOperatorData.js';

const TEST_TRAVEL_CARDS = [
  { cardNumber: '1000000001', birthDate: '1990-01-15', type: 'personalised', balanceCents: 2500 },
  { cardNumber: '1000000019', birthDate: '1985-06-30', type: 'flex', balanceCents: 100 },
  { cardNumber: '1000000027', birthDate: '2001-11-02', type: 'flex', balanceCents: 1250 },
];

const numberRows = (label, texts) => Object.fromEntries(texts.map((text, index) => [`${label} ${index + 1}`, text]));

/** A real feed has no premium stops or shuttle until `npm run operator-data` loads them. */
export async function seedOperatorData({ network, regionDirectory }) {
  if (network === null) return { Bookings: 'none with --feed until npm run operator-data loads them' };
  const { onDemand, shuttle } = generateOperatorData(network, readRegion(regionDirectory).places);
  await writeOperatorData(getAdminClients().database, { onDemand, shuttle });
  expireFunctionCaches();
  return { Bookings: `${onDemand.stopIds.length} premium stops, ${shuttle?.hotels.length ?? 0} hotels` };
}

export async function seedTestCards() {
  await Promise.all(TEST_TRAVEL_CARDS.map((card) => issueTravelCard(card)));
  const travelCardTexts = TEST_TRAVEL_CARDS.map(
    ({ cardNumber, birthDate, type, balanceCents }) =>
      `${cardNumber}, born ${birthDate} (${type}, €${(balanceCents / 100).toFixed(2)})`,
  );
  const bankCardTexts = TEST_BANK_CARDS.map(
    ({ cardNumber, outcome }) => `${cardNumber}, any future expiry (${outcome === 'ok' ? 'pays' : 'is declined'})`,
  );
  return { ...numberRows('Travel card', travelCardTexts), ...numberRows('Bank card', bankCardTexts) };
}
