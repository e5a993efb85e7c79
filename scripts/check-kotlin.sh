#!/usr/bin/env bash
# The Kotlin checks that need no Android SDK. Requires ktlint, kotlinc and java on PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

ktlint --relative 'android/app/src/**/*.kt' 'android/jvm-test/*.kt'

test_jar=build/kotlin/host-lifecycle-test.jar
kotlinc -Werror -include-runtime -d "$test_jar" \
  android/app/src/main/java/com/replydeck/HostLifecycle.kt \
  android/jvm-test/HostLifecycleTest.kt
java -jar "$test_jar"
