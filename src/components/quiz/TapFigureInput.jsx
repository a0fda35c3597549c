import TapFigure from './TapFigure';

export default function TapFigureInput({ question, entry, onChange }) {
  return (
    <TapFigure
      figure={question.figure}
      marksByRegionId={{ [entry.value]: 'selected' }}
      onSelect={(regionId) => onChange({ value: regionId })}
    />
  );
}
