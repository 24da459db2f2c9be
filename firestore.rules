rules_version = '2';

// Whatever no rule allows is denied. The functions use the Admin SDK, to which these rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    // A deleted user's ID token stays valid for up to an hour, so the tombstone is checked too.
    function isOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && !exists(/databases/$(database)/documents/deletions/$(request.auth.uid));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    match /users/{userId} {
      function isValidProfile(profile) {
        return isText(profile.get('displayName', ''), 80)
          && profile.get('locale', 'en') in ['en', 'mt']
          && profile.get('pushEnabled', false) is bool;
      }

      // Fields that the server wrote may be present, but never change.
      function changesOnlyOwnFields(before) {
        return request.resource.data.diff(before).affectedKeys().hasOnly(['displayName', 'locale', 'pushEnabled']);
      }

      allow get: if isOwner(userId);
      allow create: if isOwner(userId) && changesOnlyOwnFields({}) && isValidProfile(request.resource.data);
      allow update: if isOwner(userId) && changesOnlyOwnFields(resource.data) && isValidProfile(request.resource.data);
    }

    // A booking is paid for, so only the server writes it.
    match /bookings/{bookingId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /favourites/{userId} {
      function hasPosition(entry) {
        return entry.lat is number && entry.lat >= -90 && entry.lat <= 90
          && entry.lon is number && entry.lon >= -180 && entry.lon <= 180;
      }

      function scaleCoordinate(degrees) {
        return string(int(math.round(degrees * 10000.0)));
      }

      // The key is what makes a favourite distinct, so a map cannot hold a duplicate.
      function matchesKey(key, entry) {
        return (entry.kind == 'stop' && isText(entry.refId, 200) && hasPosition(entry) && key == 'stop:' + entry.refId)
          || (entry.kind == 'route' && isText(entry.refId, 200) && entry.lat == null && entry.lon == null
            && key == 'route:' + entry.refId)
          || (entry.kind == 'place' && entry.refId == null && hasPosition(entry)
            && key == 'place:' + scaleCoordinate(entry.lat) + ',' + scaleCoordinate(entry.lon));
      }

      function isValidEntry(key, entry) {
        return entry.keys().hasOnly(['id', 'kind', 'refId', 'label', 'code', 'lat', 'lon', 'notify', 'createdAt'])
          && isText(entry.id, 36)
          && isText(entry.label, 200)
          && (entry.code == null || isText(entry.code, 200))
          && entry.notify is bool
          && isText(entry.createdAt, 24)
          && matchesKey(key, entry);
      }

      // Rules cannot loop, so a write changes one entry and names it in `changedKey`.
      function isValidChange(entriesBefore) {
        let after = request.resource.data;
        return after.keys().hasOnly(['entries', 'changedKey'])
          && isText(after.changedKey, 206)
          && after.entries.size() <= 50
          && after.entries.diff(entriesBefore).affectedKeys().hasOnly([after.changedKey])
          && (!(after.changedKey in after.entries) || isValidEntry(after.changedKey, after.entries[after.changedKey]));
      }

      allow get: if isOwner(userId);
      allow create: if isOwner(userId) && isValidChange({});
      allow update: if isOwner(userId) && isValidChange(resource.data.entries);
    }
  }
}
