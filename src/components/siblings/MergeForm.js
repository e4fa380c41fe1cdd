import { useTranslation } from 'react-i18next';
import { useMergeForm } from '../../hooks/siblings/useChildMerge.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import Field from '../common/forms/Field.js';
import FormScreen from '../common/forms/FormScreen.js';
import ListSection from '../common/lists/ListSection.js';
import FooterWarning from '../common/status/FooterWarning.js';
import Notice from '../common/status/Notice.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import JournalRow from './JournalRow.js';
import VisibilityField from './VisibilityField.js';

export default function MergeForm({ child }) {
  const { t } = useTranslation();
  const form = useMergeForm(child);
  const { options, otherChild, source, destination, mutation } = form;

  const footer = mutation.isPending ? (
    <ProgressPanel label={t('merge.progress')} mutation={mutation} />
  ) : (
    <>
      {destination && (
        <FooterWarning
          message={t('merge.result', { name: destination.name, date: destination.birthDate })}
        />
      )}
      {source?.sharedCloud && (
        <FooterWarning
          icon="people-outline"
          message={t('merge.membersLoseAccess', { name: source.name, date: source.createdAt })}
        />
      )}
      <Button label={t('merge.submit')} disabled={!otherChild} onPress={form.startMerge} />
    </>
  );

  return (
    <FormScreen title={t('merge.title')} footer={footer}>
      {mutation.isCancelled && mutation.isError && <Notice message={t('merge.interrupted')} />}
      <AppText color="textMuted">{t('merge.introduction')}</AppText>
      <ListSection>
        <JournalRow child={child} />
      </ListSection>
      <Field label={t('merge.otherJournal')}>
        <ListSection>
          {options.map((option) => (
            <JournalRow
              key={option.id}
              child={option}
              isSelected={option === otherChild}
              onPress={() => form.selectOtherChild(option)}
            />
          ))}
        </ListSection>
      </Field>
      {destination?.sharedCloud && (
        <VisibilityField
          child={destination}
          isPlural
          hint={t('merge.visibilityHint')}
          error={mutation.getFieldError('visibility')}
          value={form.visibility}
          onChange={form.selectVisibility}
        />
      )}
    </FormScreen>
  );
}
