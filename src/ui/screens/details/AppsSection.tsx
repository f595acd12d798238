import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import type { ColorName } from '../../theme';
import { AppBars, describeAppBars, type AppBar } from '../readings/AppBars';

interface Props {
  title: string;
  apps: AppBar[];
  color: ColorName;
}

export function AppsSection({ title, apps, color }: Props) {
  return (
    <>
      <SectionTitle title={title} />
      <Card accessibilityLabel={describeAppBars(apps)}>
        <AppBars apps={apps} color={color} />
      </Card>
    </>
  );
}
