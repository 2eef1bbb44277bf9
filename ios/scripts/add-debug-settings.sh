#!/bin/bash
# Xcode build phase: adds the Info.plist keys that a release must not have.
set -e

if [[ "$CONFIGURATION" != Debug ]]; then
  exit 0
fi

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsArbitraryLoads": true}' "$info_plist"
plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development servers.' "$info_plist"
plutil -replace DebugMainModule -string "${DEBUG_ENTRY_FILE%.*}" "$info_plist"
