import type { Notice } from './packageNotice';

const META = 'Meta Platforms, Inc. and affiliates.';

function createNotice(name: string, license: string, copyrightHolder: string): Notice {
  return { name, license, copyright: `Copyright (c) ${copyrightHolder}` };
}

/**
 * Libraries that the linked packages' Gradle files and podspecs download during a native build.
 * They are not in node_modules, so this list is maintained manually (docs/release.md).
 */
export const NATIVE_LIBRARY_NOTICES = [
  createNotice('AndroidX, Material Components', 'Apache-2.0', 'The Android Open Source Project'),
  createNotice('Apache Commons Codec, IO', 'Apache-2.0', 'The Apache Software Foundation'),
  createNotice('Brotli', 'MIT', 'the Brotli Authors'),
  createNotice('double-conversion', 'BSD-3-Clause', 'the V8 project authors'),
  createNotice('fast_float', 'MIT', 'The fast_float authors'),
  createNotice('fbjni, Folly, SoLoader', 'Apache-2.0', META),
  createNotice('fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'),
  createNotice('Fresco, Hermes', 'MIT', META),
  createNotice('glog', 'BSD-3-Clause', 'Google Inc.'),
  createNotice('Gson', 'Apache-2.0', 'Google Inc.'),
  createNotice('Kotlin, kotlinx.coroutines', 'Apache-2.0', 'JetBrains s.r.o. and contributors'),
  createNotice('OkHttp, Okio, zstd-kmp', 'Apache-2.0', 'Square, Inc.'),
  createNotice('SocketRocket', 'BSD-3-Clause', 'Facebook, Inc.'),
  createNotice('Zstandard', 'BSD-3-Clause', META),
];
