rules_version = '2';

// Anything that is not allowed here is denied. Every client write has a list of allowed keys.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isSignedIn() {
      return request.auth != null;
    }

    // The server sets `verifiedEmail` after a code check. ID tokens outlive a deleted account by up
    // to an hour, so the tombstone in `deletions` is checked as well.
    function isActiveUser() {
      return isSignedIn()
        && 'verifiedEmail' in request.auth.token
        && !exists(getPath('deletions', request.auth.uid));
    }

    function isCaller(userId) {
      return isSignedIn() && userId == request.auth.uid && isActiveUser();
    }

    function getFolloweeIds() {
      return get(getPath('following', request.auth.uid)).data.ids;
    }

    // Followees are checked before privacy, so that a feed query costs one look-up for all its authors.
    function canViewUser(userId) {
      return userId == request.auth.uid
        || userId in getFolloweeIds()
        || get(getPath('users', userId)).data.privacy == 'public';
    }

    function canViewLog(log) {
      return log.userId == request.auth.uid
        || (log.source == 'provider' && (canViewUser(log.userId) || request.auth.uid in log.taggedUserIds));
    }

    function hasKeys(requiredKeys, optionalKeys) {
      let keys = request.resource.data.keys();
      return keys.hasAll(requiredKeys) && keys.hasOnly(requiredKeys.concat(optionalKeys));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isUniqueList(value, maxCount, maxTotalLength) {
      return value is list
        && value.size() <= maxCount
        && value.toSet().size() == value.size()
        && value.join('').size() <= maxTotalLength;
    }

    function hasValidCreatedAt() {
      return request.resource.data.createdAt == (resource == null ? request.time : resource.data.createdAt);
    }

    // Catalogue

    match /{collection}/{id} {
      allow read: if collection in ['leagues', 'teams', 'venues'] && isSignedIn();
      allow get: if collection in ['catalogue', 'leagueSchedules', 'venueSchedules', 'playerLines'] && isSignedIn();
    }

    match /games/{gameId} {
      function isManual() {
        return gameId.split('_')[0] == 'manual';
      }

      function isCreator() {
        return isManual() && isCaller(gameId.split('_')[1]);
      }

      function getLogPath() {
        return getPath('gameLogs', request.auth.uid + '_' + gameId);
      }

      function isValidManualGame(game) {
        return hasKeys(
            ['source', 'ownerId', 'sport', 'leagueId', 'homeTeamId', 'homeTeamName', 'awayTeamId', 'awayTeamName',
              'venueId', 'venueName', 'venueCity', 'venueCountry', 'timeZone', 'localDate', 'startAt',
              'hasStartTime', 'status'],
            ['homeScore', 'awayScore'])
          && game.source == 'manual'
          && game.ownerId == request.auth.uid
          && game.sport in ['basketball', 'baseball', 'football', 'soccer', 'hockey', 'other']
          && isText(game.leagueId, 1, 100)
          && isText(game.homeTeamId, 1, 400) && isText(game.homeTeamName, 1, 80)
          && isText(game.awayTeamId, 1, 400) && isText(game.awayTeamName, 1, 80)
          && game.homeTeamId != game.awayTeamId
          && isText(game.venueId, 1, 600) && isText(game.venueName, 1, 80)
          && isText(game.venueCity, 1, 80)
          && game.venueCountry.matches('[A-Z]{2}')
          && isText(game.timeZone, 1, 64)
          && game.localDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && game.startAt is int
          && game.hasStartTime is bool
          && (game.status == 'final'
            ? isInteger(game.homeScore, 0, 999) && isInteger(game.awayScore, 0, 999)
            : game.status == 'scheduled' && !game.keys().hasAny(['homeScore', 'awayScore']));
      }

      allow get: if isManual() ? isCreator() : isSignedIn();
      // A manual game is always written together with its log, whose trigger recomputes the passport.
      allow create, update: if isCreator()
        && isValidManualGame(request.resource.data)
        && getAfter(getLogPath()).data.updatedAt == request.time;
      allow delete: if isCreator() && !existsAfter(getLogPath());
    }

    // Profiles

    match /users/{userId} {
      function isValidUser(user) {
        return hasKeys(['handle', 'displayName', 'searchTokens', 'favoriteTeamIds', 'privacy', 'createdAt'], [])
          && user.handle.matches('[a-z0-9_]{3,20}')
          && isText(user.displayName, 1, 50)
          && isUniqueList(user.searchTokens, 120, 2600)
          && isUniqueList(user.favoriteTeamIds, 10, 1000)
          && user.privacy in ['public', 'followers']
          && hasValidCreatedAt();
      }

      function holdsOnlyHandle(handle) {
        return getAfter(getPath('handles', '@' + handle)).data.userId == userId
          && (resource == null
            || resource.data.handle == handle
            || !existsAfter(getPath('handles', '@' + resource.data.handle)));
      }

      allow get: if isActiveUser();
      allow list: if isActiveUser() && request.query.limit <= 50;
      allow create, update: if isCaller(userId)
        && isValidUser(request.resource.data)
        && holdsOnlyHandle(request.resource.data.handle)
        && existsAfter(getPath('following', userId));
    }

    match /handles/{handleId} {
      function isCallersHandle() {
        return handleId == '@' + getAfter(getPath('users', request.auth.uid)).data.handle;
      }

      allow get: if isActiveUser();
      allow create: if isCaller(request.resource.data.userId) && hasKeys(['userId'], []) && isCallersHandle();
      allow delete: if isCaller(resource.data.userId) && !isCallersHandle();
    }

    match /prefs/{userId} {
      allow get: if isCaller(userId);
      allow create, update: if isCaller(userId)
        && hasKeys(['hiddenTagLogIds', 'hiddenTagOwnerIds'], [])
        && isUniqueList(request.resource.data.hiddenTagLogIds, 2000, 260000)
        && isUniqueList(request.resource.data.hiddenTagOwnerIds, 2000, 80000);
    }

    // Follows

    match /follows/{followId} {
      function isListedAfter(followeeId) {
        return followeeId in getAfter(getPath('following', request.auth.uid)).data.ids;
      }

      function isValidFollow(follow) {
        let isPublic = get(getPath('users', follow.followeeId)).data.privacy == 'public';
        return hasKeys(['followerId', 'followeeId', 'status', 'createdAt'], [])
          && followId == follow.followerId + '_' + follow.followeeId
          && follow.followeeId != follow.followerId
          && follow.status == (isPublic ? 'accepted' : 'pending')
          && isListedAfter(follow.followeeId) == isPublic
          && hasValidCreatedAt();
      }

      allow get: if isActiveUser() && request.auth.uid in followId.split('_');
      allow list: if isCaller(resource.data.followerId) || isCaller(resource.data.followeeId);
      allow create: if isCaller(request.resource.data.followerId) && isValidFollow(request.resource.data);
      allow delete: if isCaller(resource.data.followerId) && !isListedAfter(resource.data.followeeId);
    }

    // `ids` grants read access, so each change must match an accepted or a deleted follow.
    match /following/{userId} {
      function getFollowPath(followeeId) {
        return getPath('follows', userId + '_' + followeeId);
      }

      function matchesFollowWrite(ids) {
        let addedIds = ids.removeAll(resource.data.ids);
        let removedIds = resource.data.ids.removeAll(ids);
        return addedIds.size() + removedIds.size() == 1
          && (addedIds.size() == 1
            ? ids.size() <= 2000 && getAfter(getFollowPath(addedIds[0])).data.status == 'accepted'
            : !existsAfter(getFollowPath(removedIds[0])));
      }

      allow get: if isCaller(userId);
      allow create: if isCaller(userId)
        && hasKeys(['ids'], [])
        && request.resource.data.ids == []
        && existsAfter(getPath('users', userId));
      allow update: if isCaller(userId) && hasKeys(['ids'], []) && matchesFollowWrite(request.resource.data.ids);
    }

    // Logs

    match /gameLogs/{logId} {
      function isLogOwner() {
        return isCaller(logId.split('_')[0]);
      }

      function isFollowerAt(userIds, index) {
        return userIds.size() <= index
          || get(getPath('follows', userIds[index] + '_' + request.auth.uid)).data.status == 'accepted';
      }

      // Each follower costs one look-up, and a write may use 10.
      function areFollowers(userIds) {
        return userIds.size() <= 5
          && isFollowerAt(userIds, 0) && isFollowerAt(userIds, 1) && isFollowerAt(userIds, 2)
          && isFollowerAt(userIds, 3) && isFollowerAt(userIds, 4);
      }

      function hasValidTags(log) {
        let addedIds = log.taggedUserIds.removeAll(resource == null ? [] : resource.data.taggedUserIds);
        return isUniqueList(log.taggedUserIds, 20, 2560)
          && (addedIds.size() == 0
            || (log.source == 'provider' && areFollowers(addedIds.removeAll(getFolloweeIds()))));
      }

      function hasValidStatus(log) {
        let now = request.time.toMillis();
        return (log.status == 'going' && log.startAt > now)
          || (log.status == 'attended' && log.startAt <= now + 2 * 60 * 60 * 1000);
      }

      function isValidLog(log) {
        let game = getAfter(getPath('games', log.gameId)).data;
        return hasKeys(
            ['userId', 'gameId', 'status', 'isSpecial', 'taggedUserIds', 'photoIds', 'startAt', 'source',
              'createdAt', 'updatedAt'],
            ['seat', 'rating', 'note'])
          && log.userId == request.auth.uid
          && logId == log.userId + '_' + log.gameId
          && log.startAt == game.startAt
          && log.source == game.source
          && (game.source == 'provider' || game.ownerId == log.userId)
          && log.isSpecial is bool
          && isText(log.get('seat', ''), 0, 60)
          && isText(log.get('note', ''), 0, 1000)
          && isInteger(log.get('rating', 1), 1, 5)
          && isUniqueList(log.photoIds, 10, 400)
          && hasValidCreatedAt()
          && log.updatedAt == request.time
          && hasValidStatus(log)
          && hasValidTags(log);
      }

      // Only the owner can read a missing log, so a denial does not reveal that a private log exists.
      allow get, delete: if isLogOwner();
      allow read: if isActiveUser() && canViewLog(resource.data);
      allow create, update: if isLogOwner() && isValidLog(request.resource.data);
    }

    function canViewParentLog() {
      return isActiveUser() && canViewLog(get(getPath('gameLogs', resource.data.logId)).data);
    }

    match /photos/{photoId} {
      function isValidPhoto(photo) {
        let log = getAfter(getPath('gameLogs', photo.logId)).data;
        return hasKeys(['logId', 'userId', 'storageKey', 'width', 'height'], ['takenAt'])
          && log.userId == photo.userId
          && photoId in log.photoIds
          && photo.storageKey == photo.userId + '_' + photoId + '.jpg'
          && isInteger(photo.width, 1, 2048)
          && isInteger(photo.height, 1, 2048)
          && photo.get('takenAt', 0) is int;
      }

      allow read: if canViewParentLog();
      allow create: if isCaller(request.resource.data.userId) && isValidPhoto(request.resource.data);
      allow delete: if resource == null ? isActiveUser() : isCaller(resource.data.userId);
    }

    match /comments/{commentId} {
      function isValidComment(comment) {
        let log = get(getPath('gameLogs', comment.logId)).data;
        return hasKeys(['logId', 'logOwnerId', 'userId', 'body', 'createdAt'], [])
          && commentId.size() <= 40
          && isText(comment.body, 1, 500)
          && hasValidCreatedAt()
          && comment.logOwnerId == log.userId
          && canViewLog(log)
          && exists(getPath('users', comment.userId));
      }

      allow read: if canViewParentLog();
      // A retried post reads its own id first.
      allow get: if resource == null && isActiveUser();
      allow create: if isCaller(request.resource.data.userId) && isValidComment(request.resource.data);
      allow delete: if isCaller(resource.data.userId);
    }

    // Written by the server

    match /accolades/{accoladeId} {
      allow read: if isCaller(resource.data.userId)
        || (isActiveUser() && resource.data.source == 'provider' && canViewUser(resource.data.userId));
    }

    match /passports/{userId} {
      allow get: if isActiveUser() && canViewUser(userId);

      match /gameLists/{index} {
        allow read: if isActiveUser() && canViewUser(userId);
      }
    }

    match /notifications/{notificationId} {
      allow read: if isCaller(resource.data.userId);
      allow update: if isCaller(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
        && request.resource.data.read is bool;
    }
  }
}
