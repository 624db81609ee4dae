rules_version = '2';

// A client writes only documents that its user owns. Whatever is not allowed here is denied, so the
// organization's records, roles, media and idempotency records are written only by the server.
service cloud.firestore {
  match /databases/{database}/documents {
    match /organizations/{orgId} {
      function hasOrganizationClaim() {
        return request.auth != null && request.auth.token.get('orgId', null) == orgId;
      }

      // An ID token stays valid for up to an hour after deactivation or demotion, so the user document must agree.
      function matchesClaims(user) {
        return user.active == true && user.role == request.auth.token.role;
      }

      function isMember() {
        return hasOrganizationClaim()
          && matchesClaims(get(/databases/$(database)/documents/organizations/$(orgId)/users/$(request.auth.uid)).data);
      }

      function isUser(userId) {
        return isMember() && request.auth.uid == userId;
      }

      // Trustworthy only together with isMember().
      function hasManagerClaim() {
        return request.auth.token.role in ['manager', 'admin'];
      }

      function isManager() {
        return isMember() && hasManagerClaim();
      }

      function isId(value) {
        return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
      }

      function isText(value, maxLength) {
        return value is string && value.size() <= maxLength;
      }

      function isOptionalText(value, maxLength) {
        return value == null || isText(value, maxLength);
      }

      function isTime(value) {
        return value is int && value >= 0 && value <= 8640000000000000;
      }

      // The document has exactly the common fields and `fieldNames`, and the latest `updatedAt` wins.
      function isSyncedRow(row, rowId, fieldNames) {
        return row.keys().toSet() == fieldNames.concat(['id', 'deleted', 'updatedAt', 'syncedAt']).toSet()
          && row.id == rowId
          && row.deleted is bool
          && row.syncedAt == request.time
          && isTime(row.updatedAt)
          && (resource == null || row.updatedAt >= resource.data.updatedAt);
      }

      function changesOnly(fieldNames) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames.concat(['updatedAt', 'syncedAt']));
      }

      allow get: if isMember();

      match /{collection}/{documentId} {
        allow read: if collection in ['templates', 'properties', 'units', 'meters', 'contacts', 'schedules'] && isMember();
      }

      match /defects/{defectId} {
        allow read: if isManager();
      }

      match /users/{userId} {
        allow read: if isMember();
        allow get: if hasOrganizationClaim() && request.auth.uid == userId;

        match /processTombstones/{processId} {
          allow read: if isUser(userId);
        }
      }

      match /timeEntries/{entryId} {
        function isValidTimeEntry(entry) {
          return isId(entryId)
            && isSyncedRow(entry, entryId, ['userId', 'processId', 'start', 'end', 'breakMin', 'note', 'source'])
            && (entry.processId == null || isId(entry.processId))
            && isTime(entry.start)
            && entry.breakMin is int && entry.breakMin >= 0
            && (entry.end == null ? entry.source == 'timer' : isTime(entry.end) && entry.end > entry.start + entry.breakMin * 60000)
            && isOptionalText(entry.note, 10000)
            && entry.source in ['timer', 'manual'];
        }

        allow read: if isManager() || isUser(resource.data.userId);
        allow create, update: if isUser(request.resource.data.userId)
          && (resource == null || resource.data.userId == request.auth.uid)
          && isValidTimeEntry(request.resource.data);
      }

      match /processes/{processId} {
        function getProcess() {
          return get(/databases/$(database)/documents/organizations/$(orgId)/processes/$(processId)).data;
        }

        function canReadProcess() {
          return isMember() && (hasManagerClaim() || getProcess().assigneeId == request.auth.uid);
        }

        function isThreadWritable(process) {
          return process.deleted == false && (hasManagerClaim() || process.assigneeId == request.auth.uid);
        }

        function isFormEditable(process) {
          return process.deleted == false
            && process.assigneeId == request.auth.uid
            && process.status in ['assigned', 'in_progress', 'returned'];
        }

        // A write calls get() twice, so a batch of 10 stays within the limit of 20 calls even without caching.
        function canWriteThread() {
          return isMember() && isThreadWritable(getProcess());
        }

        function canEditForm() {
          return isMember() && isFormEditable(getProcess());
        }

        allow read: if isManager() || isUser(resource.data.assigneeId);

        match /context/{contextId} {
          allow read: if canReadProcess();
        }

        match /fieldValues/{key} {
          function isScalar(value) {
            return value == null || value is bool || value is number || isText(value, 10000);
          }

          function isBoundedList(options) {
            return options.size() <= 100 && isText(options.join(''), 20000);
          }

          // Rules have no loops, so the values are padded to the maximum of 8 properties.
          function isBoundedMap(properties) {
            let items = properties.values().concat([null, null, null, null, null, null, null, null]);
            return properties.size() <= 8
              && isText(properties.keys().join(''), 200)
              && isScalar(items[0]) && isScalar(items[1]) && isScalar(items[2]) && isScalar(items[3])
              && isScalar(items[4]) && isScalar(items[5]) && isScalar(items[6]) && isScalar(items[7]);
          }

          // The server validates each value against its field on Submit. This only bounds its size.
          function hasBoundedValue(fieldValue) {
            return isScalar(fieldValue.value)
              || (fieldValue.value is list && isBoundedList(fieldValue.value))
              || (fieldValue.value is map && isBoundedMap(fieldValue.value));
          }

          function isValidFieldValue(fieldValue) {
            return key.matches('[A-Za-z0-9][A-Za-z0-9_.-]{0,499}')
              && isSyncedRow(fieldValue, key, ['processId', 'key', 'value', 'capturedLat', 'capturedLng', 'updatedBy'])
              && fieldValue.processId == processId
              && fieldValue.key == key
              && fieldValue.updatedBy == request.auth.uid
              && fieldValue.deleted == false
              && (fieldValue.capturedLat == null || fieldValue.capturedLat is number)
              && (fieldValue.capturedLng == null || fieldValue.capturedLng is number)
              && hasBoundedValue(fieldValue);
          }

          allow read: if canReadProcess();
          allow create, update: if canEditForm() && isValidFieldValue(request.resource.data);
        }

        match /attachments/{attachmentId} {
          function isValidAttachment(attachment) {
            return isId(attachmentId)
              && isSyncedRow(attachment, attachmentId, [
                'processId', 'fieldKey', 'messageId', 'kind', 'remoteKey', 'caption', 'signerName', 'bytes', 'sha256',
                'isDetached', 'createdAt', 'createdBy'
              ])
              && attachment.processId == processId
              && attachment.remoteKey
                == processId + '/' + attachmentId + {'photo': '.jpg', 'signature': '.png', 'pdf': '.pdf'}[attachment.kind]
              && isOptionalText(attachment.fieldKey, 500)
              && (attachment.messageId == null || isId(attachment.messageId))
              && isOptionalText(attachment.caption, 10000)
              && isOptionalText(attachment.signerName, 200)
              && attachment.bytes is int && attachment.bytes > 0 && attachment.bytes <= 20000000
              && attachment.sha256.matches('[0-9a-f]{64}')
              && attachment.isDetached is bool
              && attachment.deleted == false
              && isTime(attachment.createdAt);
          }

          allow read: if canReadProcess();
          allow create: if (request.resource.data.fieldKey == null ? canWriteThread() : canEditForm())
            && request.resource.data.createdBy == request.auth.uid
            && isValidAttachment(request.resource.data);
          allow update: if canEditForm()
            && resource.data.createdBy == request.auth.uid
            && resource.data.fieldKey != null
            && changesOnly(['caption', 'isDetached'])
            && isValidAttachment(request.resource.data);
        }

        match /messages/{messageId} {
          function isValidMessage(message) {
            return isId(messageId)
              && isSyncedRow(message, messageId, ['processId', 'authorId', 'body', 'attachmentIds', 'createdAt'])
              && message.processId == processId
              && message.authorId == request.auth.uid
              && isText(message.body, 10000)
              && message.attachmentIds is list && message.attachmentIds.size() <= 10
              && isText(message.attachmentIds.join(''), 2000)
              && isTime(message.createdAt);
          }

          allow read: if canReadProcess();
          allow create: if canWriteThread() && isValidMessage(request.resource.data);
          // Deletion is the only update, so the stored `syncedAt` is the time of receipt.
          allow update: if canWriteThread()
            && isValidMessage(request.resource.data)
            && changesOnly(['deleted', 'body', 'attachmentIds'])
            && resource.data.deleted == false
            && request.resource.data.deleted == true
            && request.resource.data.body == ''
            && request.resource.data.attachmentIds.size() == 0
            && request.time <= resource.data.syncedAt + duration.value(15, 'm');
        }

        match /readReceipts/{userId} {
          allow read: if canReadProcess();
          allow create, update: if canWriteThread()
            && request.auth.uid == userId
            && isSyncedRow(request.resource.data, userId, ['processId', 'readThrough'])
            && request.resource.data.processId == processId
            && request.resource.data.deleted == false
            && isTime(request.resource.data.readThrough);
        }
      }
    }
  }
}
