import axios, { toFormData } from 'axios';
import { File, Paths } from 'expo-file-system';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { client } from '../../services/client';

/** Puts a file where a picker would leave it, in the file system's own in-memory mock. */
export function fileInCache(name: string, bytes: Uint8Array) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Does the native side's part in uploads and downloads, against the real server. */
export function carryFiles() {
  globalThis.FormData = PhoneFormData;
  client.interceptors.request.use((config) => {
    if (!(config.data instanceof PhoneFormData)) return config;
    const data = toFormData({});
    for (const { fieldName, string, uri, name } of config.data.getParts()) {
      if (uri)
        data.append(fieldName, Buffer.from(new File(uri).bytesSync()), encodeURIComponent(name));
      else data.append(fieldName, string);
    }
    return { ...config, data };
  });
  return jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (url, file, { headers }) => {
      const { data } = await axios.get(url, {
        headers,
        proxy: false,
        responseType: 'arraybuffer',
        adapter: 'http',
      });
      file.create({ overwrite: true });
      file.write(new Uint8Array(data));
      return file;
    });
}
