#!/bin/sh
# An Xcode build phase. Info.plist allows only HTTPS, and a debug build gets an exception for the dev server.
set -e

case "$CONFIGURATION:$SERVER_URL" in
Debug:*)
    plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
    ;;
Release:"https://$SERVER_HOST") ;;
*)
    echo "error: A release needs an https SERVER_URL with no path. Set it in .env and build again." >&2
    exit 1
    ;;
esac
