rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Clients have no access. The functions use the Admin SDK, to which these rules do not apply.
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
