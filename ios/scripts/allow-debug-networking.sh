#!/bin/sh
# Lets a debug build reach Metro and the development API over HTTP. It edits the
# built Info.plist, so a release build has no transport security exception.
set -e

if [ "$CONFIGURATION" != "Debug" ]; then
  exit 0
fi

built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$built_plist"
plutil -replace NSLocalNetworkUsageDescription -string "Connects to the development server." "$built_plist"
