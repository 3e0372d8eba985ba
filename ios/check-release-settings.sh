#!/bin/sh
# An Xcode build phase. Fails a Release build that has no HTTPS server address.

[ "$CONFIGURATION" = "Release" ] || exit 0

case "$LEADLINE_SERVER_URL" in
  https://?*) ;;
  *)
    echo "error: LEADLINE_SERVER_URL must start with https:// in a Release build, but is '$LEADLINE_SERVER_URL'" >&2
    exit 1
    ;;
esac
