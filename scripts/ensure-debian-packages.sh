#!/usr/bin/env bash
# Installs those of the named Debian packages that are missing, without starting their services.
set -euo pipefail

missing=()
for package in "$@"; do
	[[ $(dpkg-query --show --showformat '${db:Status-Status}' "$package" 2>/dev/null) == installed ]] ||
		missing+=("$package")
done
((${#missing[@]})) || exit 0

if ((EUID != 0)); then
	echo "Install these first: sudo apt-get install ${missing[*]}" >&2
	exit 1
fi

# Debian starts a package's service unless this file forbids it.
policy=/usr/sbin/policy-rc.d
if [[ ! -e $policy ]]; then
	trap 'rm -f "$policy"' EXIT
	printf '#!/bin/sh\nexit 101\n' >"$policy"
	chmod +x "$policy"
fi

apt-get update -qq
DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "${missing[@]}"
