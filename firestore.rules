rules_version = '2';

// Members read their team, and only a document's author writes it. Whatever has no `allow` here is
// reserved for the Cloud Functions. The numbers repeat src/domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    match /users/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && request.resource.data == { 'lastSyncAt': request.time };
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isMember(resource.data.teamId);
    }

    match /teams/{teamId} {
      allow get: if isMember(teamId);

      // createTeam creates this document, with the team owner as its author.
      match /conversionFactors/{id} {
        allow read: if isMember(teamId);
        allow update: if canWrite(teamId, id) && isConversionFactors(request.resource.data);
      }

      match /compartments/{id} {
        allow read: if isMember(teamId);
        allow create, update: if canWrite(teamId, id) && isCompartment(request.resource.data);
      }

      match /stacks/{id} {
        allow read: if isMember(teamId);
        allow create, update: if canWrite(teamId, id) && isStack(request.resource.data);
      }

      match /shipments/{id} {
        allow read: if isMember(teamId);
        allow create, update: if canWrite(teamId, id) && isShipment(request.resource.data);
      }

      match /tallies/{id} {
        allow read: if isMember(teamId);
        allow create, update: if canWrite(teamId, id) && isTally(request.resource.data);
      }

      match /productionTargets/{id} {
        allow read: if isMember(teamId);
        allow create, update: if canWrite(teamId, id) && isProductionTarget(request.resource.data);
      }

      match /fieldPoints/{id} {
        allow read: if isMember(teamId);
        allow create, update: if canWrite(teamId, id) && isFieldPoint(request.resource.data);
      }

      match /photos/{id} {
        allow read: if isMember(teamId);
        allow create, update: if canWrite(teamId, id) && isPhoto(request.resource.data, teamId);
      }
    }

    // Callers

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isMember(teamId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/memberships/$(teamId + '_' + request.auth.uid));
    }

    function canWrite(teamId, id) {
      return isMember(teamId)
        && hasValidMetadata(request.resource.data, id)
        && (resource == null || canReplace(resource.data, request.resource.data));
    }

    function hasValidMetadata(record, id) {
      return isId(id)
        && record.id == id
        && isUser(record.createdBy)
        && isTime(record.createdAt)
        && isTime(record.updatedAt)
        && record.updatedAt <= (request.time + duration.value(10, 'm')).toMillis()
        && record.syncedAt == request.time
        && record.deleted is bool;
    }

    // An equal updatedAt is accepted, so that a push can be repeated after a lost response.
    function canReplace(stored, incoming) {
      return incoming.createdBy == stored.createdBy && incoming.updatedAt >= stored.updatedAt;
    }

    // Records. Reading an absent field is an error, which denies the write.

    function hasOnlyFields(record, fieldNames) {
      return record.keys().hasOnly(
        ['id', 'createdBy', 'createdAt', 'updatedAt', 'syncedAt', 'deleted'].concat(fieldNames));
    }

    function isConversionFactors(factors) {
      return hasOnlyFields(factors, ['m3PerSter', 'volumePerTreeByClass'])
        && factors.deleted == false
        && factors.m3PerSter.keys().hasOnly(['firewood', 'pulpwood', 'mineProp', 'industrialOther'])
        && isM3PerSter(factors.m3PerSter.firewood)
        && isM3PerSter(factors.m3PerSter.pulpwood)
        && isM3PerSter(factors.m3PerSter.mineProp)
        && isM3PerSter(factors.m3PerSter.industrialOther)
        && factors.volumePerTreeByClass is map
        && factors.volumePerTreeByClass.size() <= 200;
    }

    function isCompartment(compartment) {
      return hasOnlyFields(compartment, ['code', 'name', 'kind'])
        && isCode(compartment.code) && compartment.code != ''
        && isName(compartment.name)
        && compartment.kind in ['standing', 'harvested'];
    }

    function isStack(stack) {
      return hasOnlyFields(stack, [
          'number', 'compartmentId', 'productType', 'species', 'materialType', 'qualityClass',
          'lengthM', 'widthM', 'heightM', 'm3PerSter', 'pieces', 'volumeSter', 'volumeM3',
          'position', 'note'])
        && isCode(stack.number) && stack.number != ''
        && isId(stack.compartmentId)
        && isName(stack.species)
        && isName(stack.materialType)
        && isName(stack.qualityClass)
        && (stack.productType == 'log' ? hasLogMeasurements(stack) : hasStackedMeasurements(stack))
        && isVolume(stack.volumeM3)
        && (stack.position == null || isPosition(stack.position))
        && isNote(stack.note);
    }

    function hasLogMeasurements(stack) {
      return isList(stack.pieces, 2000)
        && stack.lengthM == null
        && stack.widthM == null
        && stack.heightM == null
        && stack.m3PerSter == null
        && stack.volumeSter == null;
    }

    function hasStackedMeasurements(stack) {
      return stack.productType in ['firewood', 'pulpwood', 'mineProp', 'industrialOther']
        && stack.pieces == []
        && isPositive(stack.lengthM, 30)
        && isPositive(stack.widthM, 10)
        && isPositive(stack.heightM, 10)
        && isM3PerSter(stack.m3PerSter)
        && isVolume(stack.volumeSter);
    }

    function isShipment(shipment) {
      return hasOnlyFields(shipment, ['date', 'plate', 'destination', 'lines'])
        && shipment.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && isCode(shipment.plate)
        && isName(shipment.destination)
        && isList(shipment.lines, 500);
    }

    function isTally(tally) {
      return hasOnlyFields(tally, ['compartmentId', 'measuredAt', 'classStepCm', 'rows'])
        && isId(tally.compartmentId)
        && isTime(tally.measuredAt)
        && tally.classStepCm in [2, 4]
        && isList(tally.rows, 2000);
    }

    function isProductionTarget(target) {
      return hasOnlyFields(target, [
          'compartmentId', 'sourceTallyId', 'rows', 'targetVolumeM3', 'excludedTreeCount'])
        && isId(target.compartmentId)
        && isId(target.sourceTallyId)
        && isList(target.rows, 2000)
        && isVolume(target.targetVolumeM3)
        && target.excludedTreeCount is int && target.excludedTreeCount >= 0;
    }

    function isFieldPoint(point) {
      return hasOnlyFields(point, ['label', 'note', 'position'])
        && isName(point.label)
        && isNote(point.note)
        && isPosition(point.position);
    }

    // A photo record names only its own file, or deleting the record could remove another's file.
    function isPhoto(photo, teamId) {
      let ownUrl = 'sterwood://photos/' + teamId + '/' + photo.createdBy + '/' + photo.id + '.jpg';
      return hasOnlyFields(photo, ['recordType', 'recordId', 'remoteUrl', 'position', 'takenAt'])
        && photo.recordType in ['stack', 'point']
        && isId(photo.recordId)
        && (photo.remoteUrl == null || photo.remoteUrl == ownUrl)
        && (photo.position == null || isPosition(photo.position))
        && isTime(photo.takenAt);
    }

    // Values

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }

    function isCode(value) {
      return value is string && value.size() <= 40;
    }

    function isName(value) {
      return value is string && value.size() <= 100;
    }

    function isNote(value) {
      return value is string && value.size() <= 2000;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    // Epoch milliseconds within the range of a JavaScript Date.
    function isTime(value) {
      return value is int && value >= 0 && value <= 8640000000000000;
    }

    function isPositive(value, max) {
      return value is number && value > 0 && value <= max;
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isM3PerSter(value) {
      return isPositive(value, 1);
    }

    // The upper bound exceeds the largest possible tally and excludes Infinity.
    function isVolume(value) {
      return isInRange(value, 0, 100000000000);
    }

    function isPosition(position) {
      return position.keys().hasOnly(['lat', 'lng', 'accuracyM'])
        && isInRange(position.lat, -90, 90)
        && isInRange(position.lng, -180, 180)
        && (position.accuracyM == null || isInRange(position.accuracyM, 0, 40000000));
    }
  }
}
