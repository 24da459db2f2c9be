// The release entry. Its settings are listed in .env.example.
import { createApp } from './App';
import { region } from './assets/region';
import { operator } from './src/config/operator';
import { createFirebaseClients } from './src/services/firebase';
import { registerApp } from './src/startUp/registerApp';

registerApp(() =>
  createApp({
    ...createFirebaseClients({
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    }),
    functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    operator,
    customerCare: { email: process.env.EXPO_PUBLIC_CARE_EMAIL, socialUrl: process.env.EXPO_PUBLIC_CARE_SOCIAL_URL },
    region,
    pushService: null,
    paymentService: null,
  }),
);
