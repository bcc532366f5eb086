import { deleteApp } from 'firebase/app';
import { app } from '../../firebase';

export { newFieldTeam } from './phone/team';
export * from './phone/user';

afterAll(() => deleteApp(app));
