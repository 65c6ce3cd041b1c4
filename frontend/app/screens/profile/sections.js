import {
  CATEGORIES,
  CATEGORY_IDS,
  COOKED_MENUS,
  CUISINES,
  LANGUAGES,
  LEVELS,
  LIMITS,
  SERVICE_STYLES,
  VENUE_TYPES,
  WORK_TYPES,
} from '@cook/rules';
import { Card, CategoryPicture, ChipGroup, ChoiceTiles, Input, Stepper, TextArea } from '../../components';
import { t, term, termOptions } from '../../locales';
import { MaxGuestsField } from './MaxGuestsField';
import { PhotosCard } from './PhotosCard';
import { RatesCard } from './RatesCard';
import { ScheduleField } from './ScheduleField';

/** The control for each entry of a category's `profileDetails`. */
const DETAILS = {
  venueTypes: (props) => <ChipGroup multiple options={termOptions('venue', VENUE_TYPES)} {...props} />,
  level: (props) => <ChipGroup optional options={termOptions('level', LEVELS)} {...props} />,
  workTypes: (props) => <ChipGroup multiple options={termOptions('workType', WORK_TYPES)} {...props} />,
  serviceStyles: (props) => (
    <ChipGroup multiple options={termOptions('service', SERVICE_STYLES)} {...props} />
  ),
  fssai: (props) => <Input inputMode="numeric" hint={t('profile.details.fssaiHint')} {...props} />,
};

function WorkCard({ form }) {
  const options = CATEGORY_IDS.map((value) => ({
    value,
    label: term('category', value),
    about: term('categoryFor', value),
    picture: <CategoryPicture category={value} size={34} />,
  }));
  return (
    <Card icon="briefcase" title={t('profile.work')}>
      <ChoiceTiles multiple name={t('profile.work')} options={options} {...form.field('categories')} />
      <MaxGuestsField form={form} />
    </Card>
  );
}

function DetailCards({ form }) {
  const detailed = CATEGORY_IDS.filter(
    (id) => form.values.categories.includes(id) && CATEGORIES[id].profileDetails.length > 0,
  );
  return detailed.map((category) => (
    <Card key={category} icon="checklist" title={term('category', category)}>
      {CATEGORIES[category].profileDetails.map((detail) => {
        const Control = DETAILS[detail];
        return <Control key={detail} label={t(`profile.details.${detail}`)} {...form.field(detail)} />;
      })}
    </Card>
  ));
}

function FoodCard({ form }) {
  return (
    <Card icon="flame" title={t('profile.food.title')}>
      <ChipGroup
        multiple
        label={t('profile.food.menus')}
        options={termOptions('menu', COOKED_MENUS)}
        {...form.field('menuTypes')}
      />
      <ChipGroup
        multiple
        label={t('profile.food.cuisines')}
        options={termOptions('cuisine', CUISINES)}
        shown={5}
        max={LIMITS.cuisines}
        {...form.field('cuisines')}
      />
    </Card>
  );
}

function WeekCard({ form }) {
  return (
    <Card icon="calendar" title={t('profile.week.title')}>
      <ScheduleField {...form.field('availability')} />
      <Stepper label={t('profile.week.radius')} min={1} max={50} {...form.field('radiusKm')} />
    </Card>
  );
}

function AboutCard({ form }) {
  return (
    <Card icon="person" title={t('profile.about.title')}>
      <Stepper label={t('profile.about.experience')} max={60} {...form.field('experienceYears')} />
      <ChipGroup
        multiple
        label={t('profile.about.languages')}
        options={termOptions('language', LANGUAGES)}
        shown={5}
        {...form.field('languages')}
      />
      <TextArea
        label={t('profile.about.bio')}
        placeholder={t('profile.about.bioExample')}
        limit={LIMITS.bio}
        {...form.field('bio')}
      />
    </Card>
  );
}

/** The editor's cards in order, each with the parts of a profile that it fills. */
export const SECTIONS = [
  { Section: WorkCard, parts: [] },
  { Section: DetailCards, parts: [] },
  { Section: RatesCard, parts: ['rate'] },
  { Section: FoodCard, parts: ['cuisines'] },
  { Section: WeekCard, parts: ['schedule'] },
  { Section: AboutCard, parts: ['bio', 'languages'] },
  { Section: PhotosCard, parts: ['photo', 'gallery'] },
];
