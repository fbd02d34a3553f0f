import { readFileSync } from 'node:fs';

import { describe, expect, test } from '@jest/globals';

import { listFiles } from '../../scripts/assets/projectFiles';

const FORBIDDEN_WORDING = [
  {
    label: 'URL',
    pattern: /:\/\/|www\.|[a-z0-9]\.(com|net|org|jp|info|io|ly)\b/i,
    example: '詳しくは example.co.jp へ',
  },
  {
    label: 'affiliate wording',
    pattern:
      /アフィリエイト|スポンサー|[【[#]PR|クーポン|キャンペーン|資料請求|無料体験|紹介コード|今だけ|期間限定|今すぐ(申|購入|登録)|はこちら/,
    example: 'お申し込みはこちら',
  },
  {
    label: 'course seller or shop',
    pattern:
      /ユーキャン|スタディング|フォーサイト|アガルート|クレアール|キャリカレ|たのまな|ヒューマンアカデミー|資格の大原|ニチイ|オンスク|スタディサプリ|日建学院|楽天|\b(TAC|LEC|U-CAN|Udemy|Amazon(?! Web Services))\b/i,
    example: 'ユーキャンの講座で学べます',
  },
  {
    label: 'promise of a job',
    pattern:
      /(就職|転職|就活|採用|昇進|独立|開業)(に|で|が|も)?(有利|直結|強い|でき(ます|る))|仕事に(就けます|困りません|困らない)|内定/,
    example: '転職に有利です',
  },
  {
    label: 'promise of income',
    pattern:
      /(年収|月収|収入|給料|時給)(が|も|を)?(アップ|上が|上げ|増え|増や)|高収入|稼げ|儲か|資格手当/,
    example: '年収が上がります',
  },
  {
    label: 'promise of a health effect',
    pattern:
      /治(ります|る|せます)|(痩|や)せ(ます|る|られ)|に効(く|きます)|効果があ|健康にな|若返|免疫力|デトックス|(症状|不眠|体質|痛み|ストレス)(が|を)?(改善|解消)/,
    example: '肩こりに効きます',
  },
  {
    label: 'promise of a pass',
    pattern: /(必ず|確実に|絶対に?|誰でも|だれでも)(合格|受か)|合格保証/,
    example: '必ず合格できます',
  },
];

function collectStrings(value) {
  if (typeof value === 'string') {
    return [value.normalize('NFKC')];
  }
  return Object.values(value ?? {}).flatMap(collectStrings);
}

const contentStrings = listFiles('content', '.json').flatMap((filePath) =>
  collectStrings(JSON.parse(readFileSync(filePath, 'utf8'))),
);

test('the scan includes nested files and fields', () => {
  expect(contentStrings).toContain('宅建');
});

describe.each(FORBIDDEN_WORDING)('$label', ({ pattern, example }) => {
  test('is detected in an example', () => {
    expect(example).toMatch(pattern);
  });

  test('does not occur in content/', () => {
    expect(contentStrings.filter((text) => pattern.test(text))).toEqual([]);
  });
});
