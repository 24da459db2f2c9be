import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

export function getDatabase() {
  return getFirestore(initializeApp());
}
