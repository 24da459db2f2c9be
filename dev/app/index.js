// The dev entry: the app on the emulators, with the local stand-ins and the region that `npm run dev` built.
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { createApp } from '../../App';
import { operator } from '../../src/config/operator';
import { createFirebaseClients } from '../../src/services/firebase';
import { registerApp } from '../../src/startUp/registerApp';
import { FUNCTIONS_URL, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { localPaymentService } from '../payments/localPaymentService';
import { PaymentSheet } from '../payments/PaymentSheet';
import { createLocalPushService } from '../push/localPushService';
import { pushOverlays } from '../push/pushDisplay';
import { region } from './region';
import operatorOverrides from './region/settings.json';

const emulatorHost = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;
const functionsUrl = FUNCTIONS_URL.replace(LOOPBACK_HOST, emulatorHost);

const { auth, firestore } = createFirebaseClients({ apiKey: 'emulator', projectId: PROJECT_ID });
connectAuthEmulator(auth, `http://${emulatorHost}:${PORTS.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firestore, emulatorHost, PORTS.firestore);

registerApp(() =>
  createApp({
    auth,
    firestore,
    functionsUrl,
    operator: { ...operator, ...operatorOverrides },
    customerCare: { email: 'care@operator.example', socialUrl: 'https://social.example/operator' },
    region,
    pushService: createLocalPushService({ functionsUrl }),
    paymentService: localPaymentService,
    overlays: [...pushOverlays, PaymentSheet],
  }),
);
