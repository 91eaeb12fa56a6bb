# The server with PostgreSQL and HTTPS. Its settings come from .env in this folder: see docs/hosting.md.
services:
    kitchen:
        build: .
        restart: unless-stopped
        environment:
            DATABASE_URL: postgres://kitchen@database/kitchen
            PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
            ALLOWED_EMAILS: ${ALLOWED_EMAILS:?Set it in .env}
            SMTP_URL: ${SMTP_URL:-}
            MAIL_FROM: ${MAIL_FROM:-}
            # No port is published, so every call comes through the proxy.
            TRUST_PROXY: 'true'
        depends_on:
            database:
                condition: service_healthy

    database:
        image: postgres:17
        restart: unless-stopped
        environment:
            POSTGRES_USER: kitchen
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
        volumes:
            - database:/var/lib/postgresql/data
        healthcheck:
            # Over TCP, which stays closed until the first start has made the database.
            test: pg_isready --host=127.0.0.1 --username=kitchen
            interval: 5s
            retries: 20

    proxy:
        image: caddy:2
        restart: unless-stopped
        command: caddy reverse-proxy --from ${DOMAIN:?Set it in .env} --to kitchen:3000
        ports:
            - '80:80'
            - '443:443'
        volumes:
            - certificates:/data

volumes:
    database:
    certificates:
