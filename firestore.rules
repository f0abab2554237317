rules_version = '2';

// The functions use the Admin SDK, which bypasses these rules. They limit what a
// client can do with its ID token directly. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // An ID token outlives its account by up to an hour, and must not recreate data.
      function isExistingOwner() {
        return isOwner() && exists(/databases/$(database)/documents/users/$(uid));
      }

      function changesOnly(fields) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      function isValidSettings(user) {
        return user.notificationsOn is bool
          && user.timezone is string
          && user.timezone.matches('[A-Za-z0-9_+:/-]{1,64}');
      }

      // `role`, `entitlements` and every other field are written only by the server.
      allow get: if isOwner();
      allow update: if isOwner()
        && changesOnly(['timezone', 'notificationsOn'])
        && isValidSettings(request.resource.data);

      match /answers/current {
        function isSelection(values, options) {
          return values is list
            && values.size() > 0
            && values.size() == values.toSet().size()
            && values.hasOnly(options);
        }

        // Mirrors `answersSchema` in src/domain/answers.ts.
        function isValidAnswers(answers) {
          return answers.keys().hasOnly(['reasons', 'painAreas', 'minutesAvailable', 'level', 'updatedAt'])
            && isSelection(answers.reasons, ['pain', 'anxiety', 'stress', 'sleep', 'mobility'])
            && (answers.painAreas == ['none']
              || isSelection(answers.painAreas, ['neck', 'shoulders', 'back', 'hips', 'knees']))
            && answers.minutesAvailable in [5, 15, 30]
            && answers.level in ['beginner', 'some', 'regular']
            && answers.updatedAt == request.time;
        }

        allow get: if isOwner();
        allow create, update: if isExistingOwner() && isValidAnswers(request.resource.data);
      }

      // No delete: it would erase `sentAt` and the server's claims.
      match /reminders/{classId} {
        allow read: if isOwner();
        allow create: if isExistingOwner()
          && request.resource.data.keys().hasOnly(['enabled'])
          && request.resource.data.enabled is bool;
        allow update: if isExistingOwner()
          && changesOnly(['enabled'])
          && request.resource.data.enabled is bool;
      }

      match /completions/{completionKey} {
        allow read: if isOwner();
      }

      match /clientIds/{clientId} {
        allow read: if isOwner();
      }

      match /summary/current {
        allow get: if isOwner();
      }
    }
  }
}
