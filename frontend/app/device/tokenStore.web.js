const TOKEN = 'token';

export const readToken = async () => localStorage.getItem(TOKEN);
export const saveToken = async (token) => localStorage.setItem(TOKEN, token);
export const removeToken = async () => localStorage.removeItem(TOKEN);
