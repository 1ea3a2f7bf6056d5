import type { Schemas } from '@/api/types';

import { renderReportHtml } from './renderReportHtml';
import { createIndividualDocument } from '../document/individualDocument';
import { createSampleResult } from '../document/sampleResult';

const SAMPLE_RESULT = createSampleResult(0);
const LOGO_DATA_URI = 'data:image/png;base64,AAAA';
const BRANDING = {
  name: 'Volta Skills',
  code: 'VOLTA',
  logoUrl: '/logos/1',
  primaryColor: '#1A5E9A',
  secondaryColor: '#0F766E',
};

function renderResult(overrides: Partial<Schemas['AttemptResult']> = {}): string {
  const { sections = ['chart', 'summary', 'benchmark', 'scale_scores', 'recommendations'] } =
    overrides;
  const document = createIndividualDocument({ ...SAMPLE_RESULT, ...overrides }, sections, false);
  return renderReportHtml(document, {
    branding: BRANDING,
    logoDataUri: LOGO_DATA_URI,
    printedAt: 0,
  });
}

test.each([BRANDING.name, BRANDING.primaryColor, LOGO_DATA_URI])(
  'carries the branding: %s',
  expected => {
    expect(renderResult()).toContain(expected);
  },
);

test('refers to no network address', () => {
  expect(renderResult()).not.toMatch(/https?:|url\(|\/logos\//);
});

test.each(['ليلى مثال', '李小明', 'Ọlá Ŵyn', '=1+1'])(
  'prints the name %s as typed',
  candidateName => {
    expect(renderResult({ candidateName })).toContain(candidateName);
  },
);

test('prints markup in a name as text', () => {
  const source = renderResult({ candidateName: 'A <b>& Co' });

  expect(source).toContain('A &lt;b&gt;&amp; Co');
  expect(source).not.toContain('<b>& Co');
});

test('prints only the template’s sections, in its order', () => {
  const source = renderResult({ sections: ['recommendations', 'benchmark'] });

  const headings = [...source.matchAll(/<h2[^>]*>(.*?)<\/h2>/g)].map(([, text]) => text);
  expect(headings).toEqual(['Recommendations', 'Compared with others']);
});

test('pairs bars and benchmarks the same way in any scale order', () => {
  const scales = [...SAMPLE_RESULT.scales].reverse();

  expect(renderResult({ sections: ['benchmark'], scales })).toBe(
    renderResult({ sections: ['benchmark'] }),
  );
});

test('explains a missing benchmark', () => {
  const benchmark = {
    ...SAMPLE_RESULT.benchmark,
    isAvailable: false,
    attemptCount: 12,
    minAvailableCount: 30,
  };

  expect(renderResult({ benchmark })).toContain('has 30 results, and it has 12 so far');
});

test('labels a provisional benchmark', () => {
  const benchmark = { ...SAMPLE_RESULT.benchmark, isProvisional: true, attemptCount: 32 };

  expect(renderResult({ benchmark })).toContain('Provisional benchmark, 32 results');
});

test('names tied scales as tied', () => {
  expect(renderResult({ topScaleNames: [['Curiosity', 'Teamwork']] })).toContain(
    'Curiosity and Teamwork are tied.',
  );
});

test('prints the credit of an imported career', () => {
  const career: Schemas['CareerMatch'] = {
    id: '1',
    title: 'Cloud counter',
    educationLevel: 'vocational',
    credit: 'Data by the Cloud Office',
    topInterests: [],
    sharedInterests: [],
    fitLevel: 'good',
    correlation: 0.1,
    choice: null,
    isTied: false,
  };

  expect(renderResult({ topCareers: [career] })).toContain(career.credit);
});
