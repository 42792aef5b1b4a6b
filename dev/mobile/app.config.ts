import appConfig from '../../apps/mobile/app.json';

export default { ...appConfig.expo, slug: 'pen-pal-letter-dev' };
