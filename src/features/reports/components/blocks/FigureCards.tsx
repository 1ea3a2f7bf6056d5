import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card, Column, layout, OptionSheet, Row, TextLink } from '@/components';
import { BarRows } from '@/components/charts/BarRows';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { RadarChart } from '@/components/charts/RadarChart';
import { useTheme } from '@/hooks/useTheme';

import { CardHeading } from './CardHeading';
import { Note } from './Note';
import type { Figure, FigureBlock, PanelsBlock } from '../../document/types';

export function FigureCard({ title, markerLegend, figure, note }: FigureBlock): ReactElement {
  return (
    <Card>
      {title && (
        <CardHeading title={title}>
          {markerLegend && <MarkerLegend label={markerLegend} />}
        </CardHeading>
      )}
      <FigureView figure={figure} />
      <Note text={note} />
    </Card>
  );
}

export function PanelsCard({ title, panels }: PanelsBlock): ReactElement | null {
  const [panelIndex, setPanelIndex] = useState(0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const panel = panels[panelIndex];
  if (!panel) {
    return null;
  }
  return (
    <Card>
      <CardHeading title={title}>
        <Column style={layout.shrink}>
          <TextLink
            label={panel.scaleName}
            icon="chevron-down"
            onPress={() => setIsPickerOpen(true)}
          />
        </Column>
      </CardHeading>
      <FigureView figure={panel.figure} />
      {isPickerOpen && (
        <OptionSheet
          title="Choose a scale"
          options={panels.map(({ scaleName }, index) => ({ value: index, label: scaleName }))}
          value={panelIndex}
          onSelect={setPanelIndex}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

function FigureView({ figure }: { figure: Figure }): ReactElement {
  switch (figure.kind) {
    case 'radar':
      return <RadarChart {...figure.chart} />;
    case 'columns':
      return <ColumnChart {...figure.chart} />;
    case 'bars':
      return <BarRows rows={figure.rows} />;
  }
}

function MarkerLegend({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={layout.shrink}>
      <View style={{ width: 2.5, height: 12, backgroundColor: colors.text }} />
      <Note text={label} />
    </Row>
  );
}
