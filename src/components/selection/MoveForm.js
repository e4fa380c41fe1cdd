import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChildOptions from '../children/ChildOptions.js';
import Button from '../common/controls/Button.js';
import Notice from '../common/status/Notice.js';
import VisibilityField from '../siblings/VisibilityField.js';

export default function MoveForm({ siblings, selectedCount, onSubmit }) {
  const { t } = useTranslation();
  const [{ childId, visibility }, setChoices] = useState({ childId: null, visibility: null });
  const child = siblings.find(({ id }) => id === childId) ?? siblings[0];

  return (
    <>
      <ChildOptions
        options={siblings}
        selectedId={child.id}
        onSelect={({ id }) => setChoices({ childId: id, visibility: null })}
      />
      {child.sharedCloud && (
        <VisibilityField
          child={child}
          isPlural={selectedCount > 1}
          value={visibility}
          onChange={(value) => setChoices({ childId: child.id, visibility: value })}
        />
      )}
      <Notice
        color="warning"
        icon="alert-circle-outline"
        message={t('selection.move.feedbackLoss')}
      />
      <Button
        label={t('selection.move.submit', { count: selectedCount })}
        disabled={child.sharedCloud && visibility === null}
        onPress={() => onSubmit({ child, visibility })}
      />
    </>
  );
}
