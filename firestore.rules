rules_version = '2';

// Clients write only their own form drafts and device reports. Cloud Functions write the rest.
// A collection that is not named here is closed. docs/access.md has the table.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Read on every request, so that a removal or a new role takes effect at once.
    function member(orgId) {
      return get(/databases/$(database)/documents/members/$(orgId + '_' + request.auth.uid)).data;
    }

    function isActive(orgId) {
      return request.auth != null && member(orgId).status == 'active';
    }

    function hasRole(orgId, roles) {
      return isActive(orgId) && member(orgId).role in roles;
    }

    function isAdmin(orgId) {
      return hasRole(orgId, ['admin']);
    }

    function isAuthor(orgId) {
      return hasRole(orgId, ['admin', 'designer']);
    }

    function isStaff(orgId) {
      return hasRole(orgId, ['admin', 'designer', 'viewer']);
    }

    function isAssigned(orgId, surveyId) {
      return isActive(orgId)
        && get(/databases/$(database)/documents/assignments/$(surveyId + '_' + member(orgId).id)).data.active == true;
    }

    function isStaffOrAssigned(orgId, surveyId) {
      return isStaff(orgId) || isAssigned(orgId, surveyId);
    }

    function isStaffOrOwner(data) {
      return isStaff(data.org_id) || (isActive(data.org_id) && isUser(data.owner_id));
    }

    function keepsOwnerAndOrg() {
      return !request.resource.data.diff(resource.data).affectedKeys().hasAny(['owner_id', 'org_id']);
    }

    function isCount(data, field) {
      return data.get(field, 0) is int && data.get(field, 0) >= 0;
    }

    function isShortText(data, field) {
      return data.get(field, '') is string && data.get(field, '').size() <= 200;
    }

    function isStampedByServer(data, field) {
      return data.get(field, request.time) == request.time;
    }

    match /orgs/{orgId} {
      allow get: if isActive(orgId);
    }

    match /members/{id} {
      allow read: if isUser(resource.data.user_id) || isStaff(resource.data.org_id);
    }

    match /invitations/{id} {
      allow read: if isAdmin(resource.data.org_id);
    }

    match /joinCodes/{code} {
      allow read: if isAdmin(resource.data.org_id);
    }

    match /joinRequests/{id} {
      allow read: if isUser(resource.data.user_id) || isAdmin(resource.data.org_id);
    }

    match /translations/{id} {
      allow read: if isActive(resource.data.org_id);
    }

    match /exports/{id} {
      allow read: if isStaff(resource.data.org_id);
    }

    match /auditLog/{id} {
      allow read: if isAdmin(resource.data.org_id);
    }

    match /surveys/{surveyId} {
      allow get: if isStaffOrAssigned(resource.data.org_id, surveyId);
      allow list: if isStaff(resource.data.org_id);
    }

    match /formVersions/{id} {
      allow read: if isStaffOrAssigned(resource.data.org_id, resource.data.survey_id);
    }

    match /entities/{id} {
      allow read: if isStaffOrAssigned(resource.data.org_id, resource.data.survey_id);
    }

    match /assignments/{id} {
      allow read: if isStaff(resource.data.org_id)
        || (isActive(resource.data.org_id) && member(resource.data.org_id).id == resource.data.member_id);
    }

    match /submissions/{id} {
      allow read: if isStaffOrOwner(resource.data);

      match /history/{hash} {
        allow read: if isStaffOrOwner(resource.data);
      }
    }

    match /counts/{id} {
      allow read: if isStaffOrOwner(resource.data);
    }

    // Only the description of a file. Its bytes are served by the media function.
    match /media/{id} {
      function isSharedWithAssigned(data) {
        return data.kind in ['choice_image', 'region'] || data.baseline == true;
      }

      allow read: if isStaff(resource.data.org_id)
        || (isStaffOrOwner(resource.data) && resource.data.get('kind', 'answer') == 'answer')
        || (isSharedWithAssigned(resource.data) && isAssigned(resource.data.org_id, resource.data.survey_id));
    }

    match /formDrafts/{id} {
      function isOwnDraft(data) {
        return isUser(data.owner_id) && isAuthor(data.org_id);
      }

      function isValidDraft(data) {
        return isOwnDraft(data)
          && id == data.survey_id + '_' + data.owner_id
          && get(/databases/$(database)/documents/surveys/$(data.survey_id)).data.org_id == data.org_id
          && data.keys().hasOnly(['org_id', 'survey_id', 'owner_id', 'format', 'definition', 'base_version', 'revision', 'updated_at'])
          && data.get('definition', b'') is bytes
          && isCount(data, 'format')
          && isCount(data, 'base_version')
          && isShortText(data, 'revision')
          && isStampedByServer(data, 'updated_at');
      }

      // A save first reads the draft, which may not exist yet.
      allow get: if resource == null && isUser(id.split('_')[1]);
      allow read: if isAuthor(resource.data.org_id);
      allow create: if isValidDraft(request.resource.data);
      allow update: if keepsOwnerAndOrg() && isValidDraft(request.resource.data);
      allow delete: if isOwnDraft(resource.data);
    }

    match /devices/{id} {
      function isValidReport(data) {
        let install = id.split('_')[id.split('_').size() - 1];
        return isUser(data.owner_id)
          && isActive(data.org_id)
          && id == data.org_id + '_' + data.owner_id + '_' + install
          && data.keys().hasOnly(['org_id', 'owner_id', 'format', 'platform', 'app_version', 'reported_at', 'versions', 'drafts', 'unsent', 'failed', 'unsent_by_survey', 'free_bytes'])
          && data.get('versions', {}) is map
          && data.get('unsent_by_survey', {}) is map
          && isShortText(data, 'platform')
          && isShortText(data, 'app_version')
          && isCount(data, 'format')
          && isCount(data, 'drafts')
          && isCount(data, 'unsent')
          && isCount(data, 'failed')
          && isCount(data, 'free_bytes')
          && isStampedByServer(data, 'reported_at');
      }

      allow read: if isStaffOrOwner(resource.data);
      allow create: if isValidReport(request.resource.data);
      allow update: if keepsOwnerAndOrg() && isValidReport(request.resource.data);
    }
  }
}
