declare module 'ssh2/lib/server.js' {
  import { Server } from 'ssh2';
  export default Server;
}
