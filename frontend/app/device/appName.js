import Constants from 'expo-constants';

export const APP_NAME = Constants.expoConfig.name;
