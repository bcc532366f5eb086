import FieldFrame from '../../components/field/FieldFrame';
import HomeForms from '../../components/field/HomeForms';
import HomeLinks from '../../components/field/HomeLinks';
import HomeNotices from '../../components/field/HomeNotices';
import PullToSync from '../../components/field/PullToSync';
import SyncCard from '../../components/field/SyncCard';
import Screen from '../../components/Screen';

export default function Home() {
  return (
    <Screen refreshControl={<PullToSync />} footer={<HomeLinks />}>
      <FieldFrame>
        <HomeNotices />
        <SyncCard />
        <HomeForms />
      </FieldFrame>
    </Screen>
  );
}
