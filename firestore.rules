rules_version = '2';

// Whatever is not allowed here is for the functions alone.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{userId} {
      // A session is live while the server keeps the id that sign-in put in its token.
      function isOwner() {
        return request.auth != null
          && request.auth.uid == userId
          && request.auth.token.session_id == get(
            /databases/$(database)/documents/users/$(userId)/sessions/$(request.auth.token.device_id)
          ).data.session_id;
      }

      function isOwnerChanging(fields) {
        return isOwner() && request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
      }

      function isId(value) {
        return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
      }

      function isText(value, maxLength) {
        return value is string && value.size() > 0 && value.size() <= maxLength;
      }

      function isTime(value) {
        return value is int && value >= 0 && value <= 8640000000000000;
      }

      allow get: if isOwner();

      match /{collection}/{documentId} {
        allow read: if collection in [
          'devices', 'alerts', 'mailboxes', 'email_findings', 'aliases',
          'monitored_emails', 'breaches', 'vpn_peers', 'family_links'
        ] && isOwner();
      }

      match /devices/{deviceId} {
        function isValidDevice(device) {
          return isText(device.name, 80)
            && (device.push_token == null || isText(device.push_token, 4096))
            && device.safe_mode_on is bool
            && device.adult_filter_on is bool
            && (device.vpn_region == null || isId(device.vpn_region))
            && isTime(device.last_contact_at);
        }

        allow update: if isOwnerChanging([
          'name', 'push_token', 'safe_mode_on', 'adult_filter_on', 'vpn_region', 'last_contact_at'
        ]) && isValidDevice(request.resource.data);
      }

      match /alerts/{alertId} {
        // The same list as DEVICE_ALERTS in core/schemas/alert.ts.
        function isDeviceAlert(alert) {
          return [alert.source, alert.severity, alert.title] in [
            ['web', 'info', 'A phishing website was blocked'],
            ['web', 'info', 'A scam website was blocked'],
            ['web', 'info', 'A fake bank site was blocked'],
            ['web', 'info', 'A harmful website was blocked'],
            ['web', 'info', 'A dangerous download was blocked'],
            ['web', 'warn', 'A blocked website was opened'],
            ['web', 'warn', 'Safe Mode stopped'],
            ['app', 'critical', 'A remote-control app was found'],
            ['app', 'critical', 'A dangerous app was found'],
            ['app', 'warn', 'A risky app was found'],
            ['network', 'warn', 'You joined an open Wi-Fi'],
            ['network', 'warn', 'You joined a weakly protected Wi-Fi'],
            ['network', 'warn', 'This Wi-Fi looks suspicious']
          ];
        }

        function isValidAlert(alert) {
          return alert.keys().hasOnly([
            'id', 'user_id', 'device_id', 'source', 'severity', 'title', 'ref_id', 'read', 'at'
          ])
            && isId(alertId)
            && alert.id == alertId
            && alert.user_id == userId
            && alert.device_id == request.auth.token.device_id
            && isDeviceAlert(alert)
            && isId(alert.ref_id)
            && alert.read is bool
            && isTime(alert.at);
        }

        allow create: if isOwner() && isValidAlert(request.resource.data);
        allow update: if isOwnerChanging(['read']) && request.resource.data.read is bool;
      }

      match /mailboxes/{mailboxId} {
        allow update: if isOwnerChanging(['status', 'last_scanned_at'])
          && request.resource.data.status in ['connected', 'expired', 'revoked']
          && (request.resource.data.last_scanned_at == null
            || isTime(request.resource.data.last_scanned_at));
      }

      match /email_findings/{findingId} {
        allow update: if isOwnerChanging(['user_verdict'])
          && request.resource.data.user_verdict in ['none', 'safe', 'scam'];
      }

      match /breaches/{breachId} {
        allow update: if isOwnerChanging(['resolved']) && request.resource.data.resolved is bool;
      }
    }
  }
}
