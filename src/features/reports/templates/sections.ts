import type { ReportSection } from '../document/types';

export interface SectionChoice {
  section: ReportSection;
  isIncluded: boolean;
}

export const SECTION_LABELS: Record<ReportSection, { name: string; description: string }> = {
  chart: { name: 'Chart', description: 'The scores at a glance' },
  summary: { name: 'Summary', description: 'In words, with top careers' },
  benchmark: { name: 'Benchmark', description: 'Compared with others' },
  scale_scores: { name: 'Scale scores', description: 'Each score in detail' },
  recommendations: { name: 'Recommendations', description: 'What to do next' },
};

const ALL_SECTIONS = Object.keys(SECTION_LABELS) as ReportSection[];

export function describeSections(sections: readonly ReportSection[]): string {
  return sections.map(section => SECTION_LABELS[section].name).join(' · ');
}

/** Lists `includedSections` in their order, then the others. */
export function createSectionChoices(includedSections: readonly ReportSection[]): SectionChoice[] {
  return [...new Set([...includedSections, ...ALL_SECTIONS])].map(section => ({
    section,
    isIncluded: includedSections.includes(section),
  }));
}

export function listIncludedSections(choices: readonly SectionChoice[]): ReportSection[] {
  return choices.filter(choice => choice.isIncluded).map(choice => choice.section);
}
