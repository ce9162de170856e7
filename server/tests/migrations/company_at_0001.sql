-- A company in the schema of migration 0001: it received 10 tins and sold 3 of them.
DO $$
DECLARE
    company uuid := gen_random_uuid();
    owner_user uuid := gen_random_uuid();
    membership uuid := gen_random_uuid();
    warehouse uuid := gen_random_uuid();
    store uuid := gen_random_uuid();
    product uuid := gen_random_uuid();
    sale uuid := '5b1e7c52-90aa-4d3e-b1f4-a13bc6a4866d';
    founded_at timestamptz := '2025-03-01T17:00Z';
    sold_at timestamptz := '2025-03-04T17:00Z';
BEGIN
    INSERT INTO companies (id, name, currency, timezone, pay_period, people_revision, created_at)
    VALUES (company, 'Corner Tea', 'USD', 'America/New_York', 'monthly', 0, founded_at);

    INSERT INTO users (id, email, full_name, created_at)
    VALUES (owner_user, 'sam@example.com', 'Sam Patel', founded_at);

    INSERT INTO memberships (id, company_id, user_id, role, active)
    VALUES (membership, company, owner_user, 'owner', true);

    INSERT INTO profiles (id, company_id, user_id, is_applicant, is_hidden, is_erased, full_name)
    VALUES (gen_random_uuid(), company, owner_user, false, false, false, 'Sam Patel');

    INSERT INTO employees (id, company_id, membership_id, start_date, annual_leave_days, work_weekdays)
    VALUES (gen_random_uuid(), company, membership, '2025-03-01', 0, '{1,2,3,4,5}');

    INSERT INTO warehouses (id, company_id, name, created_at)
    VALUES (warehouse, company, 'Market Street', founded_at);

    INSERT INTO stores (id, company_id, name, warehouse_id, created_at)
    VALUES (store, company, 'Market Street', warehouse, founded_at);

    INSERT INTO products (id, company_id, sku, name, price, cost, low_stock_at, track_stock, archived)
    VALUES (product, company, 'TEA-1', 'Oolong Tin', 14, 6.20, 0, true, false);

    INSERT INTO stock_levels (company_id, product_id, warehouse_id, qty, version)
    VALUES (company, product, warehouse, 7, 2);

    INSERT INTO stock_moves (id, company_id, product_id, warehouse_id, delta, kind, unit_cost, ref_id, at)
    VALUES (gen_random_uuid(), company, product, warehouse, 10, 'receive', 6.20, gen_random_uuid(), founded_at),
        (gen_random_uuid(), company, product, warehouse, -3, 'sale', 6.20, sale, sold_at);

    INSERT INTO sales (id, company_id, store_id, receipt_code, channel, total, cost, payment, status,
        paid_status, at, received_at, is_queued, has_price_mismatch, cashier_id)
    VALUES (sale, company, store, '7F3A-91KD', 'offline', 39, 18.60, 'cash', 'completed',
        'paid', sold_at, sold_at, false, false, owner_user);

    INSERT INTO sale_lines (company_id, sale_id, position, product_id, name, qty, unit_price, list_price,
        discount, total, unit_cost, store_id, at)
    VALUES (company, sale, 0, product, 'Oolong Tin', 3, 14, 14, 3, 39, 6.20, store, sold_at);

    INSERT INTO sale_payments (company_id, sale_id, position, method, amount, tendered, store_id, at)
    VALUES (company, sale, 0, 'cash', 39, 40, store, sold_at);
END $$;
