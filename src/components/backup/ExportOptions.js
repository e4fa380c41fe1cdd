import { useTranslation } from 'react-i18next';
import RadioRow from '../common/forms/RadioRow.js';
import ListSection from '../common/lists/ListSection.js';
import SwitchRow from '../common/lists/SwitchRow.js';

// JSON is the backup, and HTML is for giving away.
export const DEFAULT_EXPORT_OPTIONS = {
  json: { format: 'json', includesPrivate: true },
  html: { format: 'html', includesPrivate: false, includesLetters: false },
};

const FORMAT_ICONS = { json: 'archive-outline', html: 'gift-outline' };

export default function ExportOptions({ options, onChange }) {
  const { t } = useTranslation();

  return (
    <>
      <ListSection>
        {Object.entries(DEFAULT_EXPORT_OPTIONS).map(([format, defaultOptions]) => (
          <RadioRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t('export.format', { context: format })}
            subtitle={t('export.formatHint', { context: format })}
            isSelected={format === options.format}
            onPress={() => onChange(format === options.format ? options : defaultOptions)}
          />
        ))}
      </ListSection>
      <ListSection>
        <SwitchRow
          icon="lock-closed-outline"
          title={t('export.includePrivate')}
          subtitle={t(options.includesPrivate ? 'export.privateIncluded' : 'export.privateOmitted')}
          value={options.includesPrivate}
          onChange={(includesPrivate) => onChange({ ...options, includesPrivate })}
        />
        {options.format === 'html' && (
          <SwitchRow
            icon="mail-open-outline"
            title={t('export.includeLetters')}
            subtitle={t(
              options.includesLetters ? 'export.privateIncluded' : 'export.lettersOmitted',
            )}
            value={options.includesLetters}
            onChange={(includesLetters) => onChange({ ...options, includesLetters })}
          />
        )}
      </ListSection>
    </>
  );
}
