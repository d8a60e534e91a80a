rules_version = '2';

// Whatever is not allowed below is refused, and so is a request whose condition
// cannot be worked out: nobody signed in, or a document or field that is not there.
service cloud.firestore {
  match /databases/{database}/documents {
    function at(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    // Access comes from stored documents, not the token, so that it ends at once.

    function isMe(userId) {
      return userId == request.auth.uid;
    }

    function isStaff() {
      return exists(at('staffUsers', request.auth.uid));
    }

    function worksAt(branchId) {
      return branchId in get(at('staffUsers', request.auth.uid)).data.branchIds;
    }

    function holdsAny(permissions) {
      return get(at('permissionMaps', request.auth.uid)).data.permissions.hasAny(permissions);
    }

    function readsSessions() {
      return holdsAny(['session.read', 'attendance.mark', 'room.change']);
    }

    function teachesOrOversees(taught) {
      return worksAt(taught.branchId)
        && (holdsAny(['branch.oversee']) || isMe(taught.mentorId));
    }

    // Staff are told that a document is not there, so that a refusal always means no access.
    function isMissing() {
      return resource == null && isStaff();
    }

    // A phone that never heard the answer sends the same write again.
    function isReplay() {
      return request.resource.data == resource.data;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /staffUsers/{userId} {
      allow get: if isMe(userId) && isStaff();
    }

    match /permissionMaps/{userId} {
      allow get: if isMe(userId) && isStaff();
    }

    match /groups/{id} {
      allow read: if holdsAny(['group.read'])
        && (isMissing() || teachesOrOversees(resource.data));
    }

    match /lessons/{id} {
      allow read: if holdsAny(['lesson.read', 'group.read'])
        && (isMissing() || teachesOrOversees(resource.data.derived));
    }

    match /sessions/{id} {
      allow read: if readsSessions()
        && (isMissing() || teachesOrOversees(resource.data));
    }

    match /rosters/{sessionId} {
      allow read: if readsSessions()
        && (isMissing() || teachesOrOversees(resource.data));
    }

    match /registers/{sessionId} {
      function itsSession() {
        return get(at('sessions', sessionId)).data;
      }

      function takesRegister() {
        return holdsAny(['attendance.mark'])
          && teachesOrOversees(itsSession())
          && isMe(request.resource.data.markedBy);
      }

      function isWellFormed(register) {
        return register.keys().hasOnly(['groupId', 'branchId', 'startsAt', 'marks', 'markedBy', 'markedAt'])
          && register.marks.values().hasOnly(['present', 'late', 'absent'])
          && register.markedAt <= request.time + duration.value(2, 'm');
      }

      function fitsSession(register, session) {
        return register.groupId == session.groupId
          && register.branchId == session.branchId
          && register.startsAt == session.startsAt
          && session.status != 'cancelled';
      }

      // Someone who was marked and then left the roster keeps their mark.
      function fitsRoster(register, earlierMarks) {
        let roster = get(at('rosters', sessionId)).data;
        return request.time >= roster.opensAt
          && register.marks.diff(earlierMarks).addedKeys().hasOnly(roster.studentIds);
      }

      // A batch may look up only 20 documents, so one record stands for them all.
      // A register with no marks has none, and is refused.
      function bringsRecords(register) {
        let id = sessionId + '_' + register.marks.keys()[0];
        return getAfter(at('attendance', id)).data.markedAt == register.markedAt;
      }

      function isSound(register, earlierMarks) {
        return isWellFormed(register)
          && fitsSession(register, itsSession())
          && fitsRoster(register, earlierMarks)
          && bringsRecords(register);
      }

      // A dropped mark would leave its attendance record behind.
      function corrects(register, earlier) {
        return register.markedAt > earlier.markedAt
          && register.marks.keys().hasAll(earlier.marks.keys())
          && isSound(register, earlier.marks);
      }

      allow get: if readsSessions()
        && (isMissing() || teachesOrOversees(itsSession()));
      allow create: if takesRegister() && isSound(request.resource.data, {});
      allow update: if takesRegister()
        && isMe(resource.data.markedBy)
        && (isReplay() || corrects(request.resource.data, resource.data));
    }

    // Every record of a batch looks up the same three documents, which count once.
    match /attendance/{id} {
      function repeatsRegister(record) {
        let register = getAfter(at('registers', record.sessionId)).data;
        return record.keys().hasOnly(['sessionId', 'studentId', 'mark', 'markedBy', 'markedAt'])
          && id == record.sessionId + '_' + record.studentId
          && record.mark == register.marks[record.studentId]
          && record.markedBy == register.markedBy
          && record.markedAt == register.markedAt
          && worksAt(register.branchId);
      }

      allow create, update: if holdsAny(['attendance.mark'])
        && isMe(request.resource.data.markedBy)
        && (resource == null || isMe(resource.data.markedBy))
        && repeatsRegister(request.resource.data);
    }

    match /feedback/{id} {
      function isMine(item) {
        return isMe(item.mentorId) && worksAt(item.derived.branchId);
      }

      function submits(item) {
        let roster = get(at('rosters', resource.data.sessionId)).data;
        return changesOnly(['ratings', 'comment', 'status'])
          && resource.data.status == 'owed'
          && item.status == 'done'
          && item.ratings.keys().hasOnly(roster.studentIds)
          && item.ratings.values().hasOnly([1, 2, 3, 4, 5])
          && item.comment is string
          && item.comment.size() <= 1000;
      }

      allow read: if holdsAny(['feedback.write'])
        && (isMissing() || isMine(resource.data));
      allow update: if holdsAny(['feedback.write'])
        && isMine(resource.data)
        && (isReplay() || submits(request.resource.data));
    }

    match /bookings/{id} {
      allow read: if holdsAny(['booking.read', 'booking.verify'])
        && (isMissing() || worksAt(resource.data.derived.branchId));
    }

    match /moderationItems/{id} {
      function isForWholeSchool(item) {
        return item.derived.branchId == '*' && isStaff();
      }

      allow read: if holdsAny(['moderation.read', 'moderation.decide'])
        && (isMissing() || worksAt(resource.data.derived.branchId) || isForWholeSchool(resource.data));
    }

    match /tickets/{id} {
      allow read: if holdsAny(['ticket.read', 'ticket.reply', 'ticket.close'])
        && (isMissing() || worksAt(resource.data.derived.branchId));
    }

    match /paymentItems/{id} {
      allow read: if holdsAny(['payment.read', 'payment.decide'])
        && (isMissing() || worksAt(resource.data.derived.branchId));
    }

    match /alerts/{id} {
      function isForMe() {
        return isMe(resource.data.recipientId) && isStaff();
      }

      allow read: if isMissing() || isForMe();
      allow update: if isForMe()
        && changesOnly(['read'])
        && request.resource.data.read == true;
    }
  }
}
