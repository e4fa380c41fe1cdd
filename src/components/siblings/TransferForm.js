import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiblingOptions, useTransferMemories } from '../../hooks/siblings/useSiblings.js';
import ChildOptions from '../children/ChildOptions.js';
import Button from '../common/controls/Button.js';
import Field from '../common/forms/Field.js';
import FormScreen from '../common/forms/FormScreen.js';
import RadioField from '../common/forms/RadioField.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import VisibilityField from './VisibilityField.js';

const ACTION_ICONS = { add: 'link-outline', move: 'arrow-forward' };

/** Adds or moves `memory`, which belongs to `sourceChild`, to another child. */
export default function TransferForm({ memory, sourceChild }) {
  const { t } = useTranslation();
  const options = useSiblingOptions(memory.childId);
  const [choices, setChoices] = useState({ action: 'add', childId: null, visibility: null });
  const mutation = useTransferMemories();
  const { action, childId, visibility } = choices;
  const child = options.find(({ id }) => id === childId) ?? options[0];

  function updateChoices(changes) {
    mutation.clearError();
    setChoices({ ...choices, ...changes });
  }

  const footer = mutation.isPending ? (
    <ProgressPanel label={t(`siblings.${action}.progress`)} mutation={mutation} />
  ) : (
    <Button
      label={t(`siblings.${action}.submit`)}
      disabled={!child || mutation.isSubmitted}
      onPress={() => mutation.mutate({ action, child, visibility, memoryIds: [memory.id] })}
    />
  );

  return (
    <FormScreen title={t('siblings.transferTitle')} footer={footer}>
      <Field label={t('siblings.destination')} error={mutation.getFieldError('date')}>
        <ChildOptions
          options={options}
          selectedId={child?.id}
          onSelect={({ id }) => updateChoices({ childId: id, visibility: null })}
        />
      </Field>
      <RadioField
        label={t('siblings.actionLabel')}
        options={Object.entries(ACTION_ICONS).map(([value, icon]) => ({
          value,
          icon,
          title: t(`siblings.${value}.title`),
          subtitle: t(`siblings.${value}.hint`, {
            name: sourceChild.name,
            context: sourceChild.sharedCloud ? 'shared' : undefined,
          }),
        }))}
        value={action}
        onChange={(value) => updateChoices({ action: value })}
      />
      {child?.sharedCloud && !memory.isPrivate && (
        <VisibilityField
          child={child}
          error={mutation.getFieldError('visibility')}
          value={visibility}
          onChange={(value) => updateChoices({ visibility: value })}
        />
      )}
    </FormScreen>
  );
}
