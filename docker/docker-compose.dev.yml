# MySQL and Redis at the addresses that `npm run dev` and `npm test` use by default.
name: tutti-dev

services:
  mysql:
    image: mysql:8.4
    environment:
      MYSQL_RANDOM_ROOT_PASSWORD: 'yes'
    ports: ['127.0.0.1:3306:3306']
    volumes:
      - mysql-data:/var/lib/mysql
      - ./mysql/dev-user.sql:/docker-entrypoint-initdb.d/dev-user.sql:ro
    healthcheck:
      test: [CMD, mysqladmin, ping, --host=127.0.0.1]
      interval: 2s
      retries: 60

  redis:
    image: redis:7-alpine
    ports: ['127.0.0.1:6379:6379']

volumes:
  mysql-data:
