// Expo CLI's fast refresh calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= function createResolvers() {
  const resolvers = {};
  const promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};
