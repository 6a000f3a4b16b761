rules_version = '2';

// A path that is not matched here is closed to clients; only Cloud Functions reach it.
service cloud.firestore {
  match /databases/{database}/documents {
    function isTokenRevoked(marker) {
      return 'deletedAtMs' in marker || request.auth.token.auth_time <= marker.revokedAtSec;
    }

    // An ID token stays valid for up to an hour after its account is deleted or its credential is revoked.
    function isOwner(userId) {
      let markerPath = /databases/$(database)/documents/accountMarkers/$(userId);
      return request.auth != null
        && request.auth.uid == userId
        && (!exists(markerPath) || !isTokenRevoked(get(markerPath).data));
    }

    function isNumberInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && isNumberInRange(value, minimum, maximum);
    }

    // Counts code points, as the schemas do; size() counts an emoji as two.
    function isStringOfLength(value, minimum, maximum) {
      return value is string && value.matches('(?s).{' + string(minimum) + ',' + string(maximum) + '}');
    }

    function isValidAvatar(avatar) {
      return avatar is map
        && avatar.keys().hasOnly(['body', 'skin', 'hair', 'outfit', 'color'])
        && isStringOfLength(avatar.body, 1, 24)
        && isStringOfLength(avatar.skin, 1, 24)
        && isStringOfLength(avatar.hair, 1, 24)
        && isStringOfLength(avatar.outfit, 1, 24)
        && isStringOfLength(avatar.color, 1, 24);
    }

    // Mirrors profileSchema in core/schemas/profile.ts.
    function isValidProfileWrite(profile, changedFields) {
      return changedFields.hasOnly([
          'nickname', 'gender', 'birthYear', 'heightCm', 'weightKg', 'dailyGoalMin',
          'avatar', 'schoolGrade', 'isHidden', 'createdAt'
        ])
        && isStringOfLength(profile.nickname, 2, 20)
        && profile.gender in ['female', 'male', 'other']
        && isIntegerInRange(profile.birthYear, 1900, 2100)
        && isNumberInRange(profile.heightCm, 80, 230)
        && isNumberInRange(profile.weightKg, 15, 250)
        && isIntegerInRange(profile.dailyGoalMin, 5, 180)
        && isValidAvatar(profile.avatar)
        && isIntegerInRange(profile.get('schoolGrade', 1), 1, 12)
        && profile.isHidden is bool
        && profile.createdAt is string
        && profile.createdAt.matches(
          '\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}(\\.\\d{1,9})?Z'
        )
        // timestamp.date fails on a day that its month lacks.
        && timestamp.date(
          int(profile.createdAt[0:4]), int(profile.createdAt[5:7]), int(profile.createdAt[8:10])
        ).day() == int(profile.createdAt[8:10]);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
      allow create: if isOwner(userId)
        && isValidProfileWrite(request.resource.data, request.resource.data.keys());
      allow update: if isOwner(userId)
        && isValidProfileWrite(request.resource.data, request.resource.data.diff(resource.data).affectedKeys());

      match /{collection}/{documentId} {
        allow read: if isOwner(userId);
      }
    }

    match /entitlements/{userId} {
      allow get: if isOwner(userId);
    }
  }
}
