#!/bin/sh
# Fails a release build unless COATBOOK_API_URL is an HTTPS address.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

case "$COATBOOK_API_URL" in
  https://?*) ;;
  *)
    echo "error: COATBOOK_API_URL must be an https:// URL in a release build, received \"$COATBOOK_API_URL\". See docs/phone-builds.md." >&2
    exit 1
    ;;
esac
