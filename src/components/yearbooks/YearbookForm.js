import { suggestYearOption, YEAR_TYPES } from '@minnebo/domain/yearbook.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChildren } from '../../hooks/children/useChildren.js';
import { useCreateYearbook, useYearOptions } from '../../hooks/useYearbooks.js';
import Button from '../common/controls/Button.js';
import ChipField from '../common/forms/ChipField.js';
import Field from '../common/forms/Field.js';
import FormScreen from '../common/forms/FormScreen.js';
import RadioRow from '../common/forms/RadioRow.js';
import ListSection from '../common/lists/ListSection.js';
import QueryView from '../common/status/QueryView.js';

/** Takes the child and year of a new yearbook. `child` is the initial choice. */
export default function YearbookForm({ child }) {
  const { t } = useTranslation();
  const ownedChildren = useChildren().filter(({ canManage }) => canManage);
  const [childId, setChildId] = useState(child.id);
  const [yearType, setYearType] = useState('age');
  const [year, setYear] = useState(null);
  const optionsQuery = useYearOptions(childId);
  const createMutation = useCreateYearbook();

  const options = optionsQuery.data?.filter((option) => option.yearType === yearType) ?? [];
  const selectedOption =
    options.find((option) => option.year === year) ?? suggestYearOption(options);

  function renderOption(option) {
    const details = [
      t('format.memories', { count: option.memoryCount }),
      option.yearbookId && t('yearbook.alreadyCreated'),
    ];
    return (
      <RadioRow
        key={option.year}
        title={option.title}
        subtitle={details.filter(Boolean).join(' · ')}
        isSelected={option === selectedOption}
        onPress={() => setYear(option.year)}
      />
    );
  }

  return (
    <FormScreen
      title={t('yearbook.newTitle')}
      footer={
        <Button
          label={t(selectedOption?.yearbookId ? 'yearbook.open' : 'yearbook.create')}
          disabled={!selectedOption}
          isLoading={createMutation.isPending}
          onPress={() => createMutation.mutate({ childId, yearType, year: selectedOption.year })}
        />
      }
    >
      {ownedChildren.length > 1 && (
        <ChipField
          label={t('yearbook.child')}
          options={ownedChildren.map(({ id, name }) => ({ value: id, label: name }))}
          value={childId}
          onChange={setChildId}
        />
      )}
      <ChipField
        label={t('yearbook.yearType')}
        options={YEAR_TYPES.map((value) => ({ value, label: t(`yearbook.yearTypes.${value}`) }))}
        value={yearType}
        onChange={setYearType}
      />
      <Field label={t('yearbook.year')}>
        <QueryView query={optionsQuery}>
          {() => <ListSection>{options.map(renderOption)}</ListSection>}
        </QueryView>
      </Field>
    </FormScreen>
  );
}
